import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, ScrollView, StyleSheet, View } from 'react-native';
import type { ImportSources } from '../../hooks/useImportSources';
import { useOffline } from '../../hooks/useOffline';
import type { ImportState } from '../../state/contact-import';
import { space } from '../../theme';
import { Banner, Button, Card, Divider, IconDisc, ListRow, Txt } from '../../ui';
import { failureText, limitWords } from './wording';

interface SourceChoiceProps extends Pick<ImportState, 'file' | 'failure'> {
  sources: ImportSources;
}

export function SourceChoice({ sources, file, failure }: SourceChoiceProps): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.welcome}>
        <IconDisc glyph={Users} size={64} />
        <Txt variant="heading" center>
          {t('contactImport.source.heading')}
        </Txt>
        <Txt variant="body" tone="inkSoft" center>
          {t('contactImport.source.hint')}
        </Txt>
      </View>
      {file && failure && (
        <Banner inset kind="danger" icon={CircleAlert} title={file.name} body={failureText(failure)} />
      )}
      {sources.trouble && (
        <Banner inset icon={CircleAlert} title={t(`contactImport.source.${sources.trouble}`)} />
      )}
      {sources.trouble === 'refused' && (
        <Button variant="soft" label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
      )}
      <Card flush>
        <ListRow
          icon={FileUp}
          title={t('contactImport.source.file')}
          subtitle={t('contactImport.source.fileHint', limitWords())}
          chevron
          disabled={offline}
          onPress={sources.pickFile}
        />
        {sources.hasAddressBook && (
          <>
            <Divider />
            <ListRow
              icon={BookUser}
              title={t('contactImport.addressBook.title')}
              subtitle={t('contactImport.source.addressBookHint')}
              trailing={sources.busy && <ActivityIndicator />}
              chevron={!sources.busy}
              disabled={offline || sources.busy}
              onPress={sources.openAddressBook}
            />
          </>
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg, gap: space.lg },
  welcome: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xxl },
});
