import {needsAnalysis, photoIdsOf} from '../app/src/sync/photoProgress';
import type {Account as Outsider} from '../server/test/client';
import {Auditor} from './Auditor';
import {refreshTotals, shownTotals} from './checkShown';
import {demand, demandEqual, type Ledger} from './Ledger';
import type {App, Phone} from './Phone';
import {HOUR, MINUTE, SECOND} from './VirtualTime';
import {credentialsOf, type World} from './World';

/** The only help given is "Send without it", for a file that the device really lost. */
async function sendsAll(world: World, ledger: Ledger, {account}: App): Promise<boolean> {
  const {store, outboxState, api} = account;
  const done = (): boolean => {
    const {items, errands, unsentCount} = outboxState.get();
    for (const {photoId} of items.flatMap(({photoProblems}) => photoProblems))
      if (ledger.lostPhotoIds.has(photoId)) void account.sendWithout(photoId);
    return (
      unsentCount + errands.length === 0 &&
      store.audits
        .all()
        .filter(({stage}) => stage !== 'draft')
        .every(audit => photoIdsOf(audit).every(id => !needsAnalysis(audit, id, store.photo(id))))
    );
  };
  await world.time.run(2 * HOUR, () => done() || api.needsSignIn);
  return done() && !api.needsSignIn;
}

/** Drafts keep all their photos, and no file stays that nothing lists. */
async function checkFiles(world: World, ledger: Ledger, phone: Phone, app: App): Promise<void> {
  const {store} = app.account;
  const auditor = new Auditor(world, ledger, phone, app);
  for (const survey of auditor.drafts()) await auditor.open(survey);
  const files = await app.process.files.list(store.photoFolder);
  const pathsOf = (audits = store.audits.all()): string[] =>
    audits.flatMap(photoIdsOf).map(id => store.photoPath(id));
  const lacking = pathsOf(store.audits.all().filter(({stage}) => stage === 'draft')).filter(
    path => !files.includes(path) && !ledger.lostPhotoIds.has(path.slice(-40, -4)),
  );
  const stray = files.filter(path => !pathsOf().includes(path));
  demandEqual({lacking, stray}, {lacking: [], stray: []}, "A phone's photo files");
}

/** Each account that worked on the phone returns to it. Whoever is signed in gets no push: timers must do. */
export async function drain(
  world: World,
  ledger: Ledger,
  users: Outsider[],
  phone: Phone,
): Promise<void> {
  let app = phone.running[0] ?? phone.launch();
  const work = [...ledger.surveys, ...ledger.locations, ...ledger.visits];
  const present = (user: Outsider): number => Number(user.id === app.engine.session?.user.id);
  const owners = users.filter(({id}) =>
    work.some(one => one.phone === phone && one.ownerId === id),
  );

  async function finishSending(user: Outsider, settleMs = 0): Promise<void> {
    if (!present(user) && app.engine.session) await app.engine.signOut();
    if (app.engine.session) await world.time.run(settleMs);
    if (app.engine.session && (await sendsAll(world, ledger, app))) return;
    demand(app.engine.session?.needsSignIn !== false, 'The outbox never drained');
    await world.finish(app.engine.signIn(credentialsOf(user)));
    await world.time.run(settleMs);
    demand(await sendsAll(world, ledger, app), 'The outbox never drained');
  }

  for (const user of owners.sort((a, b) => present(b) - present(a))) {
    await finishSending(user);
    // A launch asks what the server holds, and a minute later sweeps.
    app = phone.restart();
    await finishSending(user, MINUTE + SECOND);
    await checkFiles(world, ledger, phone, app);

    await world.finish(refreshTotals(app.account));
    if (app.account.api.needsSignIn) {
      // With nothing to send or check, this was the first call since the session ended.
      await finishSending(user);
      await world.finish(refreshTotals(app.account));
    }
    const {auditCount, points} = await (await world.signIn(user)).me();
    demandEqual(shownTotals(app.account), {auditCount, points, pending: 0}, 'The totals shown');
  }
}
