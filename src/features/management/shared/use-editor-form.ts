import { useEffect, useEffectEvent } from 'react';
import { useWatch, type DefaultValues, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import type { z } from 'zod';

import { useSchemaForm } from '@/components/use-schema-form';

/** A form over live data: a field that the user has not edited follows `savedValues`. */
export function useEditorForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  savedValues: NoInfer<Values>,
) {
  const form = useSchemaForm(schema, savedValues as DefaultValues<Values>);
  const values = useWatch({ control: form.control }) as Values;
  const editedFields = Object.keys(savedValues).filter((field) => values[field] !== savedValues[field]);

  const applySavedValues = useEffectEvent(() => form.reset(savedValues, { keepDirtyValues: true, keepErrors: true }));
  const savedValuesKey = JSON.stringify(savedValues);
  useEffect(() => applySavedValues(), [savedValuesKey]);

  return {
    form,
    values,
    hasEdits: editedFields.length > 0,
    discardEdits: () => form.reset(savedValues),
    setField<Field extends Path<Values>>(field: Field, value: PathValue<Values, Field>) {
      form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
    },
    /** Saving only these preserves a concurrent change to another field. */
    pickEditedFields: (validValues: Values) =>
      Object.fromEntries(editedFields.map((field) => [field, validValues[field]])) as Partial<Values>,
  };
}

export type EditorForm<Values extends FieldValues> = ReturnType<typeof useEditorForm<Values>>;
