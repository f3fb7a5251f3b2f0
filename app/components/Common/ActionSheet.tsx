import type { Tone } from '../../constants/theme';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Sheet, type SheetControl } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  /** Called after `onClose`, so it may open another sheet. */
  onPress: () => void;
}

interface ActionSheetProps extends SheetControl {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <Column gap="none">
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
