import type { z } from 'zod';

import type { CallableInput } from '@/domain/callables';
import { useCallableMutation } from '@/services/hooks/use-callable';

import { useEditorForm } from './use-editor-form';

type SettingsFields = Omit<CallableInput<'saveUnitSettings'>, 'unit_id'>;

/** Returns the `EditorScreen` props of a form that saves its edited fields to the settings of `unitId`. */
export function useSettingsEditor<Values extends SettingsFields>(
  unitId: string,
  schema: z.ZodType<Values, Values>,
  savedValues: Values,
) {
  const editor = useEditorForm(schema, savedValues);
  const mutation = useCallableMutation('saveUnitSettings');
  const onSave = editor.form.handleSubmit((values) =>
    mutation.mutate({ ...editor.pickEditedFields(values), unit_id: unitId }),
  );
  return { editor, mutation, onSave };
}
