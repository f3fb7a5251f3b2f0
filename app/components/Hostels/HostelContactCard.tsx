import { formatPhoneNumber, getPhoneUrl, getWebsiteHost, type Hostel } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../../hooks/routes/useOpenUrl';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { IconButton, ListCard, ListRow } from '../Common';

function CopyButton({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();
  const copyAction = useAsyncAction(async () => {
    await device.copyText(text);
    showToast(t('copied'));
  });
  return <IconButton tone="plain" icon="copy-outline" label={label} onPress={copyAction.run} />;
}

export function HostelContactCard({ hostel: { phone, web } }: { hostel: Hostel }) {
  const { t } = useTranslation('routes');
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      {phone === null ? (
        <ListRow icon="call" tone="neutral" title={t('hostel.phoneUnknown')} />
      ) : (
        <ListRow
          icon="call"
          title={formatPhoneNumber(phone)}
          subtitle={t('hostel.phone')}
          onPress={() => openUrl(getPhoneUrl(phone))}
          action={<CopyButton label={t('hostel.copyPhone')} text={phone} />}
        />
      )}
      {web === null ? (
        <ListRow icon="globe-outline" tone="neutral" title={t('hostel.websiteUnknown')} />
      ) : (
        <ListRow
          icon="globe-outline"
          title={t('hostel.website')}
          subtitle={getWebsiteHost(web)}
          subtitleLineCount={1}
          onPress={() => openUrl(web)}
          action={<CopyButton label={t('hostel.copyWebsite')} text={web} />}
        />
      )}
    </ListCard>
  );
}
