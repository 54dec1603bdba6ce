import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCountries } from '../../hooks/contacts/useCountries';
import { keepLeftToRight } from '../../i18n/direction';
import { space } from '../../theme';
import { ListRow, SearchField, Sheet, Txt } from '../../ui';

interface CountrySheetProps {
  open: boolean;
  onChoose: (callingCode: string) => void;
  onClose: () => void;
}

function Countries({ onChoose }: Pick<CountrySheetProps, 'onChoose'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <>
      <SearchField value={typed} onChangeText={setTyped} placeholder={t('contacts.edit.searchCountry')} />
      <View style={styles.list}>
        {useCountries(typed).map(({ code, name, flag, callingCode }) => (
          <ListRow
            key={code}
            title={name}
            leading={
              <Txt variant="heading" aria-hidden>
                {flag}
              </Txt>
            }
            trailing={<Txt tone="inkSoft">{keepLeftToRight(`+${callingCode}`)}</Txt>}
            onPress={() => onChoose(callingCode)}
          />
        ))}
      </View>
    </>
  );
}

export function CountrySheet({ open, onChoose, onClose }: CountrySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('contacts.edit.country')}>
      <Countries onChoose={onChoose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.lg } });
