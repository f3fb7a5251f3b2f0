import type { HostelFilter } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { Column, FilterChip, IconButton, Row, TextField } from '../Common';

interface HostelFilterBarProps {
  filter: HostelFilter;
  onChange: (filter: HostelFilter) => void;
}

export function HostelFilterBar({ filter, onChange }: HostelFilterBarProps) {
  const { t } = useTranslation('routes');
  const setQuery = (query: string) => onChange({ ...filter, query });
  return (
    <Column gap="xs">
      <TextField
        isLabelHidden
        icon="search"
        label={t('hostels.search')}
        placeholder={t('hostels.search')}
        value={filter.query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          filter.query !== '' && (
            <IconButton
              tone="plain"
              icon="close-circle"
              label={t('hostels.clearSearch')}
              onPress={() => setQuery('')}
            />
          )
        }
      />
      <Row wrap>
        <FilterChip
          icon="calendar"
          label={t('hostels.openNow')}
          isSelected={filter.isOpenOnly}
          onPress={() => onChange({ ...filter, isOpenOnly: !filter.isOpenOnly })}
        />
        <FilterChip
          icon="business"
          label={t('hostels.public')}
          isSelected={filter.isPublicOnly}
          onPress={() => onChange({ ...filter, isPublicOnly: !filter.isPublicOnly })}
        />
      </Row>
    </Column>
  );
}
