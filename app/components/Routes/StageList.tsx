import { useNavigation } from '@react-navigation/native';
import type { Route } from '@vieira/core';
import { memo } from 'react';
import { ListCard } from '../Common';
import { StageRow } from './StageRow';

interface StageListProps {
  route: Route;
  /** Omits the sparklines, so that each stage's figures fit on one line. */
  isNarrow: boolean;
}

export const StageList = memo(function StageList({ route, isNarrow }: StageListProps) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {route.stages.map((stage) => (
        <StageRow
          key={stage.id}
          stage={stage}
          line={route.line}
          hasSparkline={!isNarrow && stage.ascentM !== null}
          onPress={() =>
            navigation.navigate('StageDetail', { routeId: route.id, stageId: stage.id })
          }
        />
      ))}
    </ListCard>
  );
});
