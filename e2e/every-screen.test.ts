import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import type {Client} from '../__tests__/support/client.ts';
import {signIn as signInToApi} from '../__tests__/support/sign-in.ts';
import {approvalApi} from '../contract/approvals.ts';
import {demoPassword, loginOf} from '../server/demo/cast.ts';
import {seedDemo} from '../server/demo/seed.ts';
import {accessProblems} from './support/checks.ts';
import {signIn, startApp, type PageOptions} from './support/index.ts';
import {
  addressBar,
  rawTexts,
  routeTable,
  sidewaysOverflow,
  texts,
  titleOf,
} from './support/screens.ts';

const app = await startApp();
await seedDemo(app.server.services);

const entryPoints = routeTable.filter(({path}) => !/[:*]/.test(path));

/** Stated here again, so that a screen that loses its `access` fails. */
function roleFor(path: string) {
  if (path.startsWith('admin/') || path === 'announcements/write') {
    return 'admin';
  }
  return path === 'workload' ? 'manager' : undefined;
}

const tabsOf = (path: string, tabs: string) =>
  tabs
    .split(' ')
    .flatMap(tab => [`${path}?tab=${tab}`, `${path}/${tab}/write`]);

/** Further addresses for each role. {list field} is from that API list's first record. */
const deeper = {
  employee: [
    ...['kanban', 'calendar', 'tree'].map(view => `tasks?view=${view}`),
    ...[
      'tasks',
      'leave',
      'overtime',
      'vehicle-requests',
      'payslips',
      'projects',
      'announcements',
    ].map(path => `${path}/{${path}}`),
    'leave/ledger/{leave/balances leave_type_id}',
    'messages/{threads}',
    'portal/surveys/{portal/surveys}',
  ],
  manager: [
    'approvals/{approvals subject_id}',
    'workload/{members}',
    'performance/evaluations/{evaluations}',
    ...tabsOf('performance', 'evaluations goals'),
    ...tabsOf('services', 'meetings requests'),
  ],
  quality: [
    ...tabsOf('quality', 'documents actions audits'),
    ...['documents', 'actions', 'audits'].map(
      tab => `quality/${tab}/{quality/${tab}}`,
    ),
  ],
  admin: [
    'admin/people/{members}',
    'admin/people/{members}/edit',
    'admin/people/{members}/leaving',
    'announcements/{announcements}/readers',
    ...tabsOf('portal', 'events surveys ideas gallery campaigns menu'),
    ...tabsOf('services', 'trainings postings inventory'),
    ...tabsOf('performance', 'analyses'),
  ],
};

type Role = keyof typeof deeper;

const looks = {
  employee: {language: 'tr', theme: 'light'},
  manager: {language: 'en', theme: 'dark'},
  quality: {language: 'en', theme: 'light'},
  admin: {language: 'tr', theme: 'dark'},
} satisfies Record<Role, PageOptions>;

async function withRecord(person: Client, address: string) {
  const [placeholder, list, field = 'id'] =
    address.match(/{(\S+)(?: (\w+))?}/) ?? [];
  if (!placeholder) {
    return address;
  }
  const {body} = await person.attempt({
    ...approvalApi.pending,
    path: `/${list}`,
  });
  return address.replace(placeholder, body.items[0][field]);
}

function screenAt(address: string) {
  const [path] = address.split('?');
  const route =
    routeTable.find(each => each.path === path) ??
    routeTable.find(each =>
      path.match(`^${each.path.replace(/:\w+|\*/g, '[^/]+')}$`),
    );
  assert.ok(route, address);
  return route.name;
}

async function openDemoAs(role: Role, options: PageOptions) {
  const page = await app.visit('/', options);
  await signIn(page, loginOf(role), demoPassword);
  if (role === 'admin' || role === 'manager') {
    await page.getByRole('button', {name: /^Kurgu Makina/}).click();
  }
  await page.getByRole('tablist').waitFor();
  return page;
}

/** The headings of the states that stand in for a screen. */
async function failuresShown(page: Page, language: 'en' | 'tr') {
  const {notAuthorised, notFound, notLoaded, crashed} =
    texts[language].common.errors;
  const name = new RegExp(
    `^(${[notAuthorised, notFound, notLoaded, crashed].join('|')})$`,
  );
  return page.getByText(name).filter({visible: true}).allTextContents();
}

async function problemsOf(role: Role) {
  const {language} = looks[role];
  const page = await openDemoAs(role, {
    ...looks[role],
    width: 320,
    height: 640,
  });
  const person = await signInToApi(app.server.url, loginOf(role), {
    password: demoPassword,
  });
  const open = addressBar(page);
  const problems: string[] = [];
  for (const entry of [...entryPoints.map(({path}) => path), ...deeper[role]]) {
    const address = await withRecord(person, entry);
    await open(address, titleOf(screenAt(address), language));
    const failures = await failuresShown(page, language);
    const found =
      (roleFor(entry) ?? role) === role
        ? [
            ...failures,
            ...(await rawTexts(page)),
            ...(await sidewaysOverflow(page)),
            ...(await accessProblems(page)),
          ]
        : [
            failures.join() !== texts[language].common.errors.notAuthorised &&
              'is not refused',
          ];
    problems.push(
      ...found
        .filter(Boolean)
        .map(problem => `${role} at /${entry}: ${problem}`),
    );
  }
  return problems;
}

test('every screen opens for the roles that may see it, whole and accessible at 320 points', async () => {
  assert.ok(entryPoints.length > 50);
  const roles = Object.keys(looks) as Role[];
  assert.deepEqual((await Promise.all(roles.map(problemsOf))).flat(), []);
});

test('acceptance 12: switching the language relabels the screens with no reload', async () => {
  const page = await openDemoAs('employee', {language: 'tr'});
  const heading = (name: string) =>
    page.getByRole('heading', {name, exact: true}).first();
  await heading('Hızlı işlemler').waitFor();
  await page.evaluate('window.neverReloaded = true');
  await page.getByRole('tab', {name: 'Diğer'}).click();
  await page.getByRole('button', {name: 'Ayarlar'}).click();
  await page.getByRole('radio', {name: 'English'}).click();
  await heading('Settings').waitFor();

  // These two were drawn in Turkish before the switch.
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: /^Payslips/}).waitFor();
  await page.getByRole('tab', {name: 'Home'}).click();
  await heading('Quick actions').waitFor();
  await page.getByText(/^\w+day, \d+ [A-Z][a-z]+ \d{4}$/).waitFor();
  await page.getByText('Annual leave', {exact: true}).waitFor();

  const open = addressBar(page);
  for (const {name, path} of entryPoints.filter(each => !roleFor(each.path))) {
    await open(path, titleOf(name, 'en'));
    await heading(titleOf(name, 'en')).waitFor();
  }
  assert.equal(await page.locator('html').getAttribute('lang'), 'en');
  assert.equal(await page.evaluate('window.neverReloaded'), true);
});
