import type { ImportRow } from '@staff-messaging/contract/contact-import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { numberText } from '../../i18n/format';
import type { RowGroup } from '../../lib/contacts/import-rows';
import { radius, space, themedStyles } from '../../theme';
import { Tap, Txt } from '../../ui';

const TONES = { created: 'good', duplicate: 'accent', problems: 'caution' } as const;

interface GroupTilesProps {
  groups: Record<RowGroup, ImportRow[]>;
  saved: boolean;
  value: RowGroup;
  onChange: (group: RowGroup) => void;
}

/** The totals, each of which is also the tab that lists its rows. */
export function GroupTiles({ groups, saved, value, onChange }: GroupTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tiles}>
      {(Object.keys(TONES) as RowGroup[]).map((group) => (
        <Tap
          key={group}
          role="tab"
          selected={group === value}
          onPress={() => onChange(group)}
          style={[styles.tile, group === value && styles.selected]}
        >
          <Txt variant="heading" tabular center tone={groups[group].length > 0 ? TONES[group] : 'inkFaint'}>
            {numberText(groups[group].length)}
          </Txt>
          <Txt variant="preview" weight={600} tone="inkSoft" center>
            {t(`contactImport.report.${saved && group === 'created' ? 'saved' : group}`)}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.option,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
