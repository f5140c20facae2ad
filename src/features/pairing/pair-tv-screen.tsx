import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button, LinkButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { FormTextField } from '@/components/form-text-field';
import { FittedCode } from '@/components/fitted-code';
import { ListGroup } from '@/components/list';
import { FormScreen } from '@/components/screen';
import { SelectRow } from '@/components/select-row';
import { EmptyState, ErrorState, LoadingState } from '@/components/state-views';
import { useSchemaForm } from '@/components/use-schema-form';
import { getErrorReason } from '@/domain/app-error';
import type { ParsedCallableInput } from '@/domain/callables';
import { pairingContracts } from '@/domain/callables/pairing';
import { formatDeviceCode } from '@/domain/device-code';
import type { Unit } from '@/domain/documents';
import { leaveScreen } from '@/features/auth/leave-screen';
import { useStaffUnit } from '@/features/units/use-staff-unit';
import { getErrorMessage, useLocale } from '@/i18n';
import { useCallableMutation } from '@/services/hooks/use-callable';

type Approval = ParsedCallableInput<'approveDeviceCode'>;

const formSchema = pairingContracts.approveDeviceCode.input.omit({ unit_id: true });

interface PairTvFormProps {
  initialCode: string;
  units: Unit[];
  initialUnitId: string | null;
  onPaired: (approval: Approval) => void;
}

function PairTvForm({ initialCode, units, initialUnitId, onPaired }: PairTvFormProps) {
  const { t } = useLocale();
  const form = useSchemaForm(formSchema, { code: initialCode, name: t('pairing.form.defaultName') });
  const [unitId, setUnitId] = useState(initialUnitId);
  const [pendingApproval, setPendingApproval] = useState<Approval | null>(null);
  const approveCode = useCallableMutation('approveDeviceCode');

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    approveCode.reset();
    setPendingApproval({ ...values, unit_id: unitId });
  });

  function confirmApproval(approval: Approval): void {
    approveCode.mutate(approval, {
      onSuccess: ({ name }) => onPaired({ ...approval, name }),
      onError(error) {
        if (!getErrorReason(error).startsWith('device_code_')) return;
        setPendingApproval(null);
        form.setError('code', { message: getErrorMessage(error, t) });
      },
    });
  }

  return (
    <>
      <AppText color="textSecondary">{t('pairing.form.introduction')}</AppText>
      <FormTextField
        control={form.control}
        name="code"
        label={t('pairing.form.code')}
        hint={t('pairing.form.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!initialCode}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('pairing.form.name')}
        hint={t('pairing.form.nameHint')}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ListGroup>
        <SelectRow
          title={t('pairing.form.unit')}
          icon="business-outline"
          options={[
            ...units.map((unit) => ({ value: unit.id, label: unit.name, description: unit.city })),
            { value: null, label: t('pairing.form.chooseOnTv') },
          ]}
          value={unitId}
          onChange={setUnitId}
        />
      </ListGroup>
      <Button label={t('pairing.form.submit')} onPress={submitForm} />
      {pendingApproval && (
        <ConfirmSheet
          title={t('pairing.confirm.title', { name: pendingApproval.name })}
          message={t('pairing.confirm.message')}
          confirmLabel={t('pairing.confirm.action')}
          isBusy={approveCode.isPending}
          error={approveCode.error}
          onConfirm={() => confirmApproval(pendingApproval)}
          onClose={() => setPendingApproval(null)}
        >
          <FittedCode code={formatDeviceCode(pendingApproval.code)} />
        </ConfirmSheet>
      )}
    </>
  );
}

function PairedState({ approval, onPairAnother }: { approval: Approval; onPairAnother: () => void }) {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="checkmark"
      title={t('pairing.success.title', { name: approval.name })}
      message={t(approval.unit_id ? 'pairing.success.withUnit' : 'pairing.success.withoutUnit')}
    >
      <Button label={t('common.done')} onPress={leaveScreen} />
      <LinkButton label={t('pairing.success.pairAnother')} onPress={onPairAnother} />
    </EmptyState>
  );
}

/** Approves the code on a TV. `linkedCode` comes from the QR code's deep link, and may be empty. */
export function PairTvScreen({ linkedCode }: { linkedCode: string }) {
  const { t } = useLocale();
  const { units, unit, error, retry } = useStaffUnit();
  const [initialCode, setInitialCode] = useState(linkedCode);
  const [approval, setApproval] = useState<Approval | null>(null);

  function pairAnotherTv(): void {
    setInitialCode('');
    setApproval(null);
  }

  function renderContent() {
    if (approval) return <PairedState approval={approval} onPairAnother={pairAnotherTv} />;
    if (!units) return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
    return (
      <PairTvForm initialCode={initialCode} units={units} initialUnitId={unit?.id ?? null} onPaired={setApproval} />
    );
  }

  return (
    <FormScreen title={t('pairing.title')} onBack={leaveScreen}>
      {renderContent()}
    </FormScreen>
  );
}
