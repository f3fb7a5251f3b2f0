import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface AudienceNoteProps {
  text: string;
  icon?: IconName;
}

/** Says who can see what the user is writing or viewing. */
export function AudienceNote({ text, icon = 'eye-outline' }: AudienceNoteProps) {
  return (
    <Row>
      <Icon name={icon} size={16} color="textMuted" />
      <AppText variant="small" color="textMuted">
        {text}
      </AppText>
    </Row>
  );
}
