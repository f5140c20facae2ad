import type { CallEvent, NamePrivacy, UnitSettings } from './documents';
import type { Language } from './languages';
import { capPrivacy, maskName } from './name-privacy';
import { removeNamePlaceholder, renderTemplate, resolveTemplate } from './phrase-template';

/** The fields of a CallEvent that an announcement uses. */
export type CallDetails = Pick<CallEvent, 'ticket_code' | 'customer_name' | 'service_point_label'>;

type PhraseSettings = Pick<UnitSettings, 'call_mode' | 'phrase_template' | 'language' | 'max_name_visibility'>;

export interface Announcement {
  /** The masked name, or the ticket code, in capitals. */
  title: string;
  /** In capitals. */
  servicePointLabel: string;
  speechText: string;
  ticketCode: string;
  /** Whether `title` is the ticket code. */
  isByCode: boolean;
}

/** The call that "Test call" and the template preview announce. */
export const SAMPLE_CALLS: Record<Language, CallDetails> = {
  en: { ticket_code: 'A42', customer_name: 'Alex Morgan', service_point_label: 'Room 01' },
  es: { ticket_code: 'A42', customer_name: 'Lucía García', service_point_label: 'Sala 01' },
  'pt-BR': { ticket_code: 'A42', customer_name: 'Maria Santos', service_point_label: 'Sala 01' },
  fr: { ticket_code: 'A42', customer_name: 'Camille Martin', service_point_label: 'Salle 01' },
  it: { ticket_code: 'A42', customer_name: 'Giulia Rossi', service_point_label: 'Sala 01' },
  ar: { ticket_code: 'A42', customer_name: 'ليلى حداد', service_point_label: 'غرفة 01' },
};

/** Returns what a display shows and says for `callEvent`. `privacy` is capped by the unit's `max_name_visibility`. */
export function buildAnnouncement(
  callEvent: CallDetails,
  unitSettings: PhraseSettings,
  privacy: NamePrivacy,
): Announcement {
  const { ticket_code: ticketCode, customer_name: customerName, service_point_label: label } = callEvent;
  const { call_mode: callMode, language } = unitSettings;
  const name =
    callMode === 'code' ? null : maskName(customerName, capPrivacy(privacy, unitSettings.max_name_visibility));
  const spelledCode = [...ticketCode].join('-');

  const template = resolveTemplate(unitSettings.phrase_template, language);
  const wouldRepeatCode = name === null && template.includes('{code}') && template.includes('{name}');
  const speechText = renderTemplate(wouldRepeatCode ? removeNamePlaceholder(template) : template, {
    '{name}': name ?? spelledCode,
    '{code}': spelledCode,
    '{room}': label,
  });

  return {
    title: (name ?? ticketCode).toLocaleUpperCase(language),
    servicePointLabel: label.toLocaleUpperCase(language),
    speechText,
    ticketCode,
    isByCode: name === null,
  };
}
