import {
  AGENT_EMAIL,
  SAMPLE_PASSWORD,
  SUPERVISOR_EMAIL,
} from '../../dev/sample/scenarios';

// Together, in order, these tours work a shift as an agent and then as a supervisor.
// Buttons and texts are named by translation key, so that they run in either language.

async function tourSignIn({ phone, tapButton, visitScreen }) {
  await visitScreen('sign-in', 'access.tagline');
  await phone.submitCredentials('stranger@badlo.example', SAMPLE_PASSWORD);
  await visitScreen('sign-in-refused', 'errors.not_authorised');
  await tapButton('access.setPassword');
  await visitScreen('request-code', 'access.codeIntro');
  await tapButton('access.sendCode');
  await tapButton('access.savePassword');
  await visitScreen('set-password', 'access.codeSent');
  await tapButton('common.back');
  await phone.submitCredentials(AGENT_EMAIL, SAMPLE_PASSWORD);
  await visitScreen('home-empty', 'home.emptyTitle');
}

async function tourSearch({ phone, tapButton, visitScreen }) {
  await phone.searchFor('6789');
  await visitScreen('search-results', 'search.matchedBy.phone');
  await phone.searchFor('DL 7ER 3301');
  await visitScreen('search-no-result', 'search.noResult');
  await tapButton('common.scan');
  await visitScreen('scanner', 'scanner.torchOn');
  await phone.showCode('BX77120');
  await visitScreen('battery', 'battery.readyToIssue');
  await tapButton('common.back');
  await phone.setControl('camera', 'denied');
  await tapButton('common.scan');
  await visitScreen('scanner-denied', 'scanner.denied');
  await phone.setControl('camera', 'simulated');
}

async function tourVehicles({ phone, openVehicle, tapButton, visitScreen }) {
  const heldRoute = new Promise(resolve =>
    phone.page.route('**/vehicles/*', resolve, { times: 1 }),
  );
  await openVehicle('DL 3SEV 4410');
  await visitScreen('vehicle-loading', 'vehicle.title');
  await (await heldRoute).abort();
  await visitScreen('vehicle-error', 'common.loadFailed');
  await tapButton('common.tryAgain');
  await visitScreen('vehicle-healthy', 'diagnosis.allClear');
  await openVehicle('22 BH 1234 AA');
  await visitScreen('vehicle-long-name', 'common.unknown');
  await openVehicle('DL 1ER 5368');
  await visitScreen('vehicle-stale', 'common.stale');
  await visitScreen('vehicle-details', 'vehicle.redeploymentDate');
  await openVehicle('DL 5ER 8120');
  await visitScreen('vehicle-negative', 'diagnosis.causes.balance_negative');
  await tapButton('diagnosis.remedies.statement');
  await visitScreen('statement', 'wallet.lastTopUp');
  await openVehicle('DL 1LAH 5582');
  await tapButton('actions.changeStatus');
  await tapButton('status.save');
  await visitScreen('change-status', 'status.current');
  await tapButton('common.back');
  await tapButton('actions.redeploy');
  await visitScreen('redeployment', 'redeployment.hint');
}

async function tourUnlock({
  phone,
  server,
  t,
  openVehicle,
  tapButton,
  visitScreen,
}) {
  await openVehicle('DL 1ER 4725');
  await tapButton('actions.unlock');
  await phone.chooseOption(t('battery.slot', { slot: 1 }));
  await visitScreen('unlock', 'battery.chooseSlot');
  await tapButton('unlock.submit');
  await visitScreen('unlock-confirm', 'unlock.confirm');
  server.batteryBackend.mode = 'refuse';
  await tapButton('unlock.confirm');
  await visitScreen('unlock-refused', 'commands.reportFailure');
  server.batteryBackend.mode = 'never';
  await tapButton('unlock.submit');
  await tapButton('unlock.confirm');
  await visitScreen('unlock-pending', 'commands.waiting');
}

async function tourExchange({
  phone,
  server,
  openVehicle,
  tapButton,
  visitScreen,
}) {
  await openVehicle('DL 1ER 0123');
  await visitScreen('vehicle', 'diagnosis.title');
  server.batteryBackend.mode = 'acknowledge';
  await tapButton('diagnosis.remedies.exchange');
  await phone.showCode('BX77120');
  await visitScreen('exchange-unlock', 'exchange.steps.scan');
  await tapButton('exchange.unlock', { slot: 2 });
  await visitScreen('exchange-remove', 'exchange.removed');
  await tapButton('common.back');
  await visitScreen('vehicle-two-causes', 'diagnosis.advice.battery_unlocked');
  await tapButton('actions.remove');
  await visitScreen('remove-battery', 'removal.condition');
  await tapButton('removal.submit');
  await visitScreen('vehicle-empty-slot', 'battery.empty');
  await tapButton('actions.issue');
  await tapButton('common.scan');
  await phone.showCode('BX77130');
  await visitScreen('issue-battery-low', 'battery.scanAnother');
}

async function tourKeyfob({ phone, t, openVehicle, tapButton, visitScreen }) {
  await openVehicle('DL 5ER 2859');
  await tapButton('keyfob.disableLost');
  await visitScreen('disable-keyfob', 'keyfob.reasonHint');
  await tapButton('common.back');
  await tapButton('actions.provision');
  await phone.fillField(t('keyfob.uid'), '04a1b2c4');
  await tapButton('keyfob.validate');
  await visitScreen('keyfob-in-use', 'errors.keyfob_in_use');
  await phone.fillField(t('keyfob.uid'), '0824a937');
  await tapButton('keyfob.validate');
  await visitScreen('keyfob-valid', 'keyfob.warnings.random_uid');
  await tapButton('keyfob.provision');
  await visitScreen('keyfob-replace', 'keyfob.replaceQuestion');
  await tapButton('keyfob.replace');
  await visitScreen('keyfob-replaced', 'vehicle.redeploymentDate');
}

async function tourOffline({
  phone,
  t,
  openVehicle,
  returnHome,
  tapButton,
  visitScreen,
}) {
  await openVehicle('DL 3SEV 4410');
  await phone.expectText(t('diagnosis.allClear'));
  await phone.context.setOffline(true);
  await visitScreen('vehicle-offline', 'outbox.offline');
  await tapButton('actions.report');
  await tapButton('report.submit');
  await visitScreen('report-invalid', 'report.category');
  await phone.pickValue(
    t('report.category'),
    t('issues.categories.battery_stuck'),
  );
  await phone.fillField(
    t('report.description'),
    'The latch is bent, and the battery will not lift out.',
  );
  await tapButton('photos.sources.camera');
  await phone.getButton(t('photos.numbered', { number: 1 })).waitFor();
  await tapButton('photos.sources.camera');
  await phone.getButton(t('photos.remove', { number: 2 })).waitFor();
  await visitScreen('report', 'report.category');
  await tapButton('report.submit');
  await phone.expectText(t('diagnosis.allClear'));
  await phone.tapButton(
    `${t('outbox.offline')} · ${t('outbox.waitingCount', { count: 1 })}`,
  );
  await visitScreen('outbox', 'outbox.hint');

  const refusal = {
    status: 400,
    json: { code: 'photo_invalid', detail: 'Refused' },
  };
  await phone.page.route('**/photos', route => route.fulfill(refusal), {
    times: 1,
  });
  await phone.context.setOffline(false);
  await visitScreen('outbox-refused', 'errors.photo_invalid');
  await tapButton('outbox.correct');
  await tapButton('outbox.sendAgain');
  await visitScreen('outbox-empty', 'outbox.emptyTitle');
  await returnHome();
}

async function tourIssues({ phone, t, returnHome, tapButton, visitScreen }) {
  await tapButton('issues.scopes.mine');
  await phone.chooseOption(t('issues.statuses.in_progress'));
  await visitScreen('issues-empty', 'issues.emptyTitle');
  await phone.chooseOption(t('issues.toDo'));
  await tapButton('issues.categories.battery_stuck');
  await tapButton('issues.steps.in_progress');
  await visitScreen('issue', 'issues.steps.resolved');
  await phone.fillField(
    t('issues.note'),
    'A new latch is on its way from the workshop.',
  );
  await tapButton('issues.addNote');
  await phone.expectText('A new latch is on its way from the workshop.');
  await visitScreen('issue-history', 'issues.addNote');
  await tapButton('photos.numbered', { number: 1 });
  await visitScreen('photo', 'photos.numbered', { number: 1 });
  await returnHome();
  await visitScreen('home', 'home.recent');
  await tapButton('access.signOut');
  await visitScreen('sign-out', 'access.signOutQuestion');
  await tapButton('access.signOut');
}

async function tourSupervisor({
  phone,
  t,
  returnHome,
  tapButton,
  visitScreen,
}) {
  await phone.submitCredentials(SUPERVISOR_EMAIL, SAMPLE_PASSWORD);
  await visitScreen('home-supervisor', 'audit.hint');
  await tapButton('issues.scopes.zone');
  await visitScreen('zone-issues', 'issues.categories.fob_rejected');
  await tapButton('issues.categories.fob_rejected');
  await tapButton('issues.reassign');
  await visitScreen('reassign', 'issues.assignee');
  await tapButton('common.cancel');
  await returnHome();
  await tapButton('audit.title');
  await phone.expectText(t('commands.states.acknowledged'));
  await visitScreen('audit-log', 'audit.title');
  await tapButton('commands.states.acknowledged');
  await visitScreen('audit-entry', 'audit.stepsTitle');
  await tapButton('common.back');
  await tapButton('audit.filters');
  await phone.chooseOption(t('audit.periods.range'));
  await visitScreen('audit-filters', 'audit.doneBy');
  await returnHome();
  await phone.searchFor('BX71012');
  await tapButton('audit.historyOf', { label: 'BX71012' });
  await visitScreen('battery-history', 'commands.states.acknowledged');
}

async function tourCrash({ phone, openVehicle, visitScreen }) {
  await phone.page.route(
    '**/vehicles/*',
    route => route.fulfill({ json: {} }),
    { times: 1 },
  );
  await openVehicle('DL 1ER 2207');
  await visitScreen('crash', 'crash.title');
}

export const TOURS = [
  tourSignIn,
  tourSearch,
  tourVehicles,
  tourUnlock,
  tourExchange,
  tourKeyfob,
  tourOffline,
  tourIssues,
  tourSupervisor,
  tourCrash,
];
