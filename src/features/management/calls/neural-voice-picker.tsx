import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/list';
import { SelectRow } from '@/components/select-row';
import { LANGUAGE_NAMES, type Language } from '@/domain/languages';
import { useLocale } from '@/i18n';
import { useCallableQuery } from '@/services/hooks/use-callable';

import { CatalogStatus } from '../shared/catalog-status';

interface NeuralVoicePickerProps {
  language: Language;
  voiceId: string;
  onChange: (voiceId: string) => void;
}

export function NeuralVoicePicker({ language, voiceId, onChange }: NeuralVoicePickerProps) {
  const { t } = useLocale();
  const query = useCallableQuery('listVoices', {});
  if (!query.data) return <CatalogStatus query={query} errorMessage={t('management.voice.loadFailed')} />;

  const voices = query.data.voices.filter((voice) => voice.language === language);
  if (voices.length === 0) {
    return (
      <Banner tone="warning" message={t('management.voice.noneInstalled', { language: LANGUAGE_NAMES[language] })} />
    );
  }
  const options = [
    { value: '', label: t('management.automatic') },
    ...voices.map((voice) => ({ value: voice.id, label: voice.name })),
  ];
  const isInstalled = options.some((option) => option.value === voiceId);
  return (
    <>
      <ListGroup>
        <SelectRow title={t('management.voice.neuralVoice')} options={options} value={voiceId} onChange={onChange} />
      </ListGroup>
      {!isInstalled && <Banner tone="warning" message={t('management.voice.missing')} />}
    </>
  );
}
