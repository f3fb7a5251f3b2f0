import { searchWalkEndpoints, type WalkEndpoint } from '@vieira/core';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, FormTextField, ListRow, Notice, Sheet, type SheetControl } from '../Common';

const MAX_RESULT_COUNT = 40;

interface EndpointSheetProps extends SheetControl {
  title: string;
  endpoints: readonly WalkEndpoint[];
  /** Selects the endpoints that are listed before anything is typed. */
  isSuggested: (endpoint: WalkEndpoint) => boolean;
  describeEndpoint: (endpoint: WalkEndpoint) => string;
  selected: WalkEndpoint;
  onSelect: (endpoint: WalkEndpoint) => void;
}

export function EndpointSheet(props: EndpointSheetProps) {
  const { isOpen, title, endpoints, isSuggested, describeEndpoint, selected, onSelect } = props;
  const { t } = useTranslation('walk');
  const { control, reset } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' }).trim();
  const results =
    query === ''
      ? endpoints.filter(isSuggested)
      : searchWalkEndpoints(endpoints, query).slice(0, MAX_RESULT_COUNT);

  function closeSheet(): void {
    props.onClose();
    reset();
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={title}>
      <FormTextField
        control={control}
        name="query"
        icon="search"
        isLabelHidden
        label={t('start.search')}
        placeholder={t('start.search')}
        autoCorrect={false}
        returnKeyType="search"
      />
      <Column gap="none" style={styles.results}>
        {results.length === 0 && (
          <Notice tone="neutral" icon="search" message={t('start.noMatch')} />
        )}
        {results.map((endpoint) => (
          <ListRow
            key={`${endpoint.kmAlong} ${endpoint.name}`}
            title={endpoint.name}
            subtitle={describeEndpoint(endpoint)}
            isSelected={endpoint.kmAlong === selected.kmAlong}
            onPress={() => {
              onSelect(endpoint);
              closeSheet();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

// Keeps the sheet from shrinking to one row while the user types.
const styles = StyleSheet.create({ results: { minHeight: 240 } });
