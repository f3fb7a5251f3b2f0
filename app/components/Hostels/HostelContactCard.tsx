import { formatPhoneNumber, getPhoneUrl, getWebsiteHost, type Hostel } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { IconButton, ListCard, ListRow } from '../Common';

function CopyButton({ label, text }: { label: string; text: string }) {
  const copyText = useCopyText();
  return (
    <IconButton tone="plain" icon="copy-outline" label={label} onPress={() => copyText(text)} />
  );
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
