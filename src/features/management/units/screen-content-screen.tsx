import { Section } from '@/components/list';
import { SAMPLE_CALLS } from '@/domain/announcement';
import { unitSettingsFieldsSchema } from '@/domain/callables/admin';
import { NAME_PRIVACIES } from '@/domain/documents';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { maskName } from '@/domain/name-privacy';
import { useLocale } from '@/i18n';
import { useCallableQuery } from '@/services/hooks/use-callable';

import { CatalogStatus } from '../shared/catalog-status';
import { EditorScreen } from '../shared/editor-screen';
import { MissingDataScreen } from '../shared/manage-screen';
import { RadioList } from '../shared/radio-list';
import { useRouteUnit, type UnitData } from '../shared/use-route-unit';
import { useSettingsEditor } from '../shared/use-settings-editor';

const formSchema = unitSettingsFieldsSchema.pick({ max_name_visibility: true, news_feed_id: true });

function NewsFeedList({ value, onChange }: { value: string | null; onChange: (feedId: string | null) => void }) {
  const { t } = useLocale();
  const query = useCallableQuery('listNewsFeeds', {});
  if (!query.data) return <CatalogStatus query={query} errorMessage={t('management.screen.feedsFailed')} />;

  const { feeds } = query.data;
  const options = [
    { value: null, label: t('management.automatic'), description: t('management.screen.automaticFeed') },
    ...feeds.map((feed) => ({ value: feed.id, label: feed.source, description: LANGUAGE_NAMES[feed.language] })),
  ];
  // The server treats a feed that has left the catalog as the automatic choice.
  const selectedFeedId = feeds.some((feed) => feed.id === value) ? value : null;
  return <RadioList label={t('management.screen.news')} options={options} value={selectedFeedId} onChange={onChange} />;
}

function ScreenContentEditor({ unit, settings }: UnitData) {
  const { t, language } = useLocale();
  const { max_name_visibility, news_feed_id } = settings;
  const editorProps = useSettingsEditor(unit.id, formSchema, { max_name_visibility, news_feed_id });
  const { values, setField } = editorProps.editor;

  const sampleCall = SAMPLE_CALLS[language];
  const privacyOptions = NAME_PRIVACIES.map((privacy) => ({
    value: privacy,
    label: t(`common.privacy.${privacy}`),
    description: maskName(sampleCall.customer_name, privacy) ?? sampleCall.ticket_code,
  }));
  return (
    <EditorScreen title={t('management.screen.title')} {...editorProps}>
      <Section title={t('management.screen.names')} note={t('management.screen.namesNote')}>
        <RadioList
          label={t('management.screen.names')}
          options={privacyOptions}
          value={values.max_name_visibility}
          onChange={(privacy) => setField('max_name_visibility', privacy)}
        />
      </Section>
      <Section title={t('management.screen.news')} note={t('management.screen.newsNote')}>
        <NewsFeedList value={values.news_feed_id} onChange={(feedId) => setField('news_feed_id', feedId)} />
      </Section>
    </EditorScreen>
  );
}

export function ScreenContentScreen() {
  const { t } = useLocale();
  const source = useRouteUnit();
  if (!source.data) return <MissingDataScreen title={t('management.screen.title')} source={source} />;
  return <ScreenContentEditor {...source.data} />;
}
