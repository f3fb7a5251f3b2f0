import { getOtherMember, type Connection } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  MissingContentScreen,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SegmentedControl,
} from '../components/Common';
import { ConnectedPanel } from '../components/Connections/ConnectedPanel';
import { MyCodePanel } from '../components/Connections/MyCodePanel';
import { ScanPanel } from '../components/Connections/ScanPanel';
import { requestPushPermission } from '../controllers/push/pushRegistration';
import { runInBackground } from '../controllers/runtime/toasts';
import { useSession, useUser } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';

const PANELS = { myCode: MyCodePanel, scan: ScanPanel };

export function ConnectScreen({ navigation, route }: ScreenProps<'Connect'>) {
  const { t } = useTranslation('connections');
  const session = useSession();
  const user = useUser();
  const [connection, setConnection] = useState<Connection | null>(null);
  if (!session || !user) return <MissingContentScreen />;

  const { section } = route.params;
  const Panel = PANELS[section];

  const confirmConnection = (newConnection: Connection) => {
    setConnection(newConnection);
    session.services.device.playHaptic('success');
    runInBackground(session.runtime, requestPushPermission(session));
  };

  return (
    <Screen
      header={
        <ScreenHeader
          dismissal="close"
          icon="qr-code"
          title={t('connect.title')}
          subtitle={t('connect.subtitle')}
        >
          {!connection && (
            <SegmentedControl
              segments={[
                { value: 'myCode', label: t('connect.myCode') },
                { value: 'scan', label: t('connect.scan') },
              ]}
              selectedValue={section}
              onChange={(value) => navigation.setParams({ section: value })}
            />
          )}
        </ScreenHeader>
      }
      footer={
        connection && (
          <Button
            grow
            icon="chatbubble"
            label={t('connected.write')}
            onPress={() => navigation.replace('Conversation', { pairId: connection.pairId })}
          />
        )
      }
    >
      <ScreenScroll>
        {connection ? (
          <>
            <ConnectedPanel
              ownName={user.displayName}
              otherName={getOtherMember(connection, session.userId).displayName}
            />
            <Button
              variant="text"
              label={t('connected.another')}
              onPress={() => setConnection(null)}
            />
          </>
        ) : (
          <Panel session={session} onConnected={confirmConnection} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
