import { removeDraftWaypoint } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { RADIUS, SHADOWS } from '../../constants/theme';
import { BUILDER_TOOLS, type RouteBuilder } from '../../hooks/builder/useRouteBuilder';
import { createStylesHook } from '../../hooks/useTheme';
import {
  AppText,
  Button,
  Column,
  IconButton,
  ListRow,
  Row,
  SegmentedControl,
  useScreenContentStyle,
} from '../Common';
import { StageChips } from './StageChips';

interface BuilderPanelProps {
  builder: RouteBuilder;
  onLayout: ViewProps['onLayout'];
  onImport: () => void;
  onEditStage: (endWaypointIndex: number) => void;
  onSave: () => void;
}

function StartControls({ builder, onImport }: BuilderPanelProps) {
  const { t } = useTranslation('builder');
  const hasStart = builder.draft.waypoints.length > 0;
  return (
    <>
      <Column gap="none">
        <ListRow
          icon="location"
          title={t(hasStart ? 'hint.next' : 'hint.start')}
          subtitle={t('hint.straightLines')}
        />
        <ListRow icon="flag" tone="info" title={t('hint.stages')} />
      </Column>
      <Button variant="tonal" icon="folder-open" label={t('gpx.import')} onPress={onImport} />
    </>
  );
}

function WaypointControls({ builder, onEditStage, index }: BuilderPanelProps & { index: number }) {
  const { t } = useTranslation('builder');
  const { waypoints } = builder.draft;
  const waypoint = waypoints[index];
  return (
    <>
      <ListRow
        icon="move"
        title={t('waypoint.title', { number: index + 1, total: waypoints.length })}
        subtitle={t('hint.move')}
        action={
          <IconButton
            icon="close"
            tone="plain"
            label={t('waypoint.deselect')}
            onPress={() => builder.selectWaypoint(null)}
          />
        }
      />
      <StageChips stages={builder.stages} isFollowingEnd={false} onEditStage={onEditStage} />
      <Row align="stretch">
        <Button
          grow
          variant="danger"
          label={t('waypoint.remove')}
          onPress={() => builder.editDraft((draft) => removeDraftWaypoint(draft, index))}
        />
        {waypoint?.path && (
          <Button
            grow
            variant="tonal"
            label={t(waypoint.isStageEnd ? 'stage.edit' : 'stage.end')}
            onPress={() => onEditStage(index)}
          />
        )}
      </Row>
    </>
  );
}

function RouteControls({ builder, onEditStage, onSave }: BuilderPanelProps) {
  const { t } = useTranslation(['builder', 'common']);
  const { draft, stages, tool } = builder;
  return (
    <>
      <Column gap="sm">
        <SegmentedControl
          segments={BUILDER_TOOLS.map((value) => ({ value, label: t(`tool.${value}`) }))}
          selectedValue={tool}
          onChange={builder.setTool}
        />
        <AppText variant="small" color="textMuted" align="center">
          {t(`hint.${tool}`)}
        </AppText>
      </Column>
      <StageChips stages={stages} isFollowingEnd={tool === 'draw'} onEditStage={onEditStage} />
      <Row align="stretch">
        {tool === 'draw' && (
          <Button
            grow
            variant="tonal"
            icon="flag"
            label={t('stage.end')}
            isDisabled={draft.waypoints.at(-1)?.isStageEnd}
            onPress={() => onEditStage(draft.waypoints.length - 1)}
          />
        )}
        <Button grow label={t('common:save')} onPress={onSave} />
      </Row>
    </>
  );
}

export function BuilderPanel(props: BuilderPanelProps) {
  const { selectedIndex, stages } = props.builder;
  const DraftControls = stages.length === 0 ? StartControls : RouteControls;
  return (
    <Column onLayout={props.onLayout} style={[useStyles().panel, useScreenContentStyle()]}>
      {selectedIndex === null ? (
        <DraftControls {...props} />
      ) : (
        <WaypointControls {...props} index={selectedIndex} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    // One height for every state, because the camera moves when its inset changes.
    minHeight: 260,
    justifyContent: 'space-between',
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.cover,
    borderTopRightRadius: RADIUS.cover,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
