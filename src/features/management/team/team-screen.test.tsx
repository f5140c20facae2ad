import { screen } from 'expo-router/testing-library';

import { AppError } from '@/domain/app-error';

import { ORG_ID } from '../../../../tests/support/fake-services';
import { changeText, getCallInputs, pressControl, renderManage } from '../../../../tests/support/render-manage';

function renderTeam(handlers) {
  return renderManage('/manage/team', {
    handlers,
    seedData(database) {
      const display = { id: 'tv-1', email: '', role: 'display', name: 'Lobby', approved_by: 'sam' };
      database.saveDocument('staffUsers', { org_id: ORG_ID, id: 'sam', email: 'sam@clinic.org', role: 'operator' });
      database.saveDocument('staffUsers', { org_id: ORG_ID, ...display });
    },
  });
}

describe('an invitation', () => {
  const createAccount = () => ({ user_id: 'lee', needs_password: true });

  async function submitInvitation() {
    await pressControl('button', 'Invite someone');
    await changeText('Email', ' Lee@Clinic.org ');
    await pressControl('button', 'Send invitation');
  }

  test('sends the password email to a new account', async () => {
    const { auth } = await renderTeam({ inviteStaffUser: createAccount });

    await submitInvitation();

    expect(await screen.findByText('Password email sent to lee@clinic.org')).toBeOnTheScreen();
    expect(auth.sendPasswordResetEmail).toHaveBeenCalledWith('lee@clinic.org', 'en');
  });

  test('sends no email to an account that has a password', async () => {
    const { auth } = await renderTeam({ inviteStaffUser: () => ({ user_id: 'lee', needs_password: false }) });

    await submitInvitation();

    expect(await screen.findByText('lee@clinic.org was added and keeps their password')).toBeOnTheScreen();
    expect(auth.sendPasswordResetEmail).not.toHaveBeenCalled();
  });

  test('says so when the person was added but the email failed', async () => {
    const { auth } = await renderTeam({ inviteStaffUser: createAccount });
    auth.sendPasswordResetEmail.mockRejectedValue(new AppError('network', 'Offline'));

    await submitInvitation();

    expect(await screen.findByText(/was added, but the email wasn’t sent/)).toBeOnTheScreen();
  });

  test('repeats its request_id in a retry after a lost response', async () => {
    const inviteStaffUser = jest.fn(createAccount).mockRejectedValueOnce(new AppError('network', 'Timeout'));
    const services = await renderTeam({ inviteStaffUser });
    await submitInvitation();
    await screen.findByText(/No connection – retry/);

    await pressControl('button', 'Send invitation');

    await screen.findByText('Password email sent to lee@clinic.org');
    const [firstInput, retryInput] = getCallInputs(services, 'inviteStaffUser');
    expect(firstInput.request_id).toEqual(expect.any(String));
    expect(retryInput).toEqual(firstInput);
  });

  test('shows a refusal in the sheet', async () => {
    await renderTeam({ inviteStaffUser: () => Promise.reject(new AppError('already_staff', 'Exists')) });

    await submitInvitation();

    expect(await screen.findByText(/already on your team/)).toBeOnTheScreen();
  });
});

test('offers no action on the owner', async () => {
  await renderTeam();

  expect(await screen.findByText('Owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Owner/ })).toBeNull();
});

test('changes a role', async () => {
  const services = await renderTeam();

  await pressControl('button', /sam@clinic.org/);
  await pressControl('button', 'Change role');
  await pressControl('radio', /^Admin/);
  await pressControl('button', 'Save');

  expect(getCallInputs(services, 'updateStaffRole')).toEqual([{ user_id: 'sam', role: 'admin' }]);
});

test('offers to remove the TVs that a removed person paired', async () => {
  const services = await renderTeam();

  await pressControl('button', /sam@clinic.org/);
  await pressControl('button', 'Remove from team');
  await pressControl('switch', /Also remove the TVs they paired/);
  await pressControl('button', 'Remove from team');

  expect(getCallInputs(services, 'removeStaffUser')).toEqual([{ user_id: 'sam', remove_paired_displays: true }]);
});
