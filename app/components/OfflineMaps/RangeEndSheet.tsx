import type { Route, StageRange } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Sheet, type SheetControl } from '../Common';

interface RangeEndSheetProps extends SheetControl {
  route: Route;
  rangeEnd: 'from' | 'to';
  range: StageRange;
  onChange: (range: StageRange) => void;
}

/** Lists the towns where a section can start or end. */
export function RangeEndSheet({
  route,
  rangeEnd,
  range,
  onChange,
  ...sheetProps
}: RangeEndSheetProps) {
  const { t } = useTranslation(['offlineMaps', 'common']);
  const isStart = rangeEnd === 'from';
  const stages = isStart ? route.stages : route.stages.slice(range.firstStageOrder - 1);
  const selectedOrder = isStart ? range.firstStageOrder : range.lastStageOrder;

  function selectStage(order: number): void {
    if (isStart)
      onChange({ firstStageOrder: order, lastStageOrder: Math.max(order, range.lastStageOrder) });
    else onChange({ ...range, lastStageOrder: order });
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} title={t(`sheet.${rangeEnd}Title`)}>
      <Column gap="none" role="radiogroup">
        {stages.map(({ id, order, startName, endName }) => (
          <ListRow
            key={id}
            title={isStart ? startName : endName}
            subtitle={t('common:stageTitle', { order })}
            isSelected={order === selectedOrder}
            onPress={() => selectStage(order)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
