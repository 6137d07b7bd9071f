import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { type Commune, searchCommunes } from '../../utils/commune/searchCommunes';

interface CommuneSuggestionsProps {
  query: string;
  onSelect(commune: Commune): void;
  /** Absent when the query is not a name. */
  onKeepText?(): void;
}

export function CommuneSuggestions({ query, onSelect, onKeepText }: CommuneSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const communes = useMemo(() => searchCommunes(query), [query]);
  if (communes.length === 0 && !onKeepText) return null;

  function describeCommune({ departmentName, postcodes }: Commune): string {
    const postcodeLabels = postcodes.length > 1 ? [t('input.commune.severalPostcodes')] : postcodes;
    return [departmentName, ...postcodeLabels].join(' · ');
  }

  return (
    <Card>
      {communes.map((commune) => (
        <ListRow
          key={`${commune.name} ${commune.departmentCode} ${commune.postcodes[0]}`}
          icon="map-marker-outline"
          title={commune.name}
          lines={[describeCommune(commune)]}
          trailing={null}
          onPress={() => onSelect(commune)}
        />
      ))}
      {onKeepText && (
        <ListRow
          icon="pencil-outline"
          title={t('input.commune.keepText', { text: query.trim() })}
          lines={[t('input.commune.keepTextHint')]}
          trailing={null}
          onPress={onKeepText}
        />
      )}
    </Card>
  );
}
