import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface SectionHeaderProps {
  title: string;
  icon?: IconName;
  detail?: string;
}

export function SectionHeader({ title, icon, detail }: SectionHeaderProps) {
  return (
    <Row style={styles.header}>
      {icon && <Icon name={icon} color="primaryText" />}
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="small" color="textMuted" align="right" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  title: { flex: 1 },
  detail: { maxWidth: '50%' },
});
