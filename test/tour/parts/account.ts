import type { Guide } from '../guide';

export async function account({
  phone,
  openTab,
  see,
  seeFrom,
  seeSheet,
  tap,
  type,
  back,
}: Guide) {
  await phone.open();
  await seeSheet('enrolled-only', 'Simulazione per gli iscritti');
  await openTab('profile');
  await see('profile-free', 'profile.free.title');
  await tap('simulations.enrolledOnly.confirm');
  await see('confirm-email', 'profile.confirm.text');
  await back();
  await seeFrom('settings', 'profile.preferences.title');
  await seeSheet('erase-data', 'profile.eraseData.label');
  await seeSheet('erase-account', 'profile.eraseAccount.label');
  await seeSheet(
    'sign-out',
    'profile.signOut.label',
    'profile.signOut.confirm',
  );

  await see('sign-in', 'auth.tagline');
  await type('auth.email.label', 'nessuno@corsia.example');
  await type('auth.password.label', 'non-la-ricordo');
  await tap('auth.signIn');
  await see('sign-in-refused', 'auth.failure.wrongCredentials');
  await tap('auth.createAccount');
  await see('register', 'auth.register.text');
  await back();
  await tap('auth.forgotten');
  await see('reset-request', 'auth.request.text');
  await type('auth.email.label', 'nessuno@corsia.example');
  await tap('auth.request.send');
  await tap('auth.reset.save');
  await see('reset-code', 'auth.reset.text');
}

export async function goals({
  phone,
  openTab,
  see,
  seeSheet,
  tap,
  type,
  back,
}: Guide) {
  await phone.open();
  await see('home', 'home.lastScore');
  await openTab('profile');
  await see('profile-enrolled', 'profile.enrolled.title');
  await tap('goals.title');
  await see('goals', 'goals.add');
  await tap('goals.average');
  await see('goal-editor', 'goals.editor.edit');
  await seeSheet('specializations', 'goals.specialization.label');
  await seeSheet('goal-delete', 'goals.delete.open');
  await type('goals.targetScore.label', '105');
  await seeSheet('goal-unsaved', 'common.back', 'goals.leave.confirm');
  await tap('goals.add');
  await tap('goals.editor.save');
  await see('goal-refused', 'goals.specialization.error');
  await back();
  await tap('goals.average');
  await tap('goals.editor.save');
  await see('notice', 'goals.editor.saved');
}
