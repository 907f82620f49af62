import assert from 'node:assert/strict';
import {test} from 'node:test';
import {reading} from '../../server/platform/context.ts';
import {foundCompanies} from '../../server/demo/company.ts';
import {seedLeave} from '../../server/demo/leave.demo.ts';
import {absencesBetween} from '../../server/modules/leave/away.ts';
import {startTestServer} from '../support/server.ts';

const awkwardDays = {
  'New Year’s Day': '2028-01-01',
  'the middle of a feast': '2027-05-17',
  'a Sunday': '2027-08-29',
  'the last day of a year': '2027-12-31',
  'a year with no holidays': '2035-07-04',
};

for (const [name, today] of Object.entries(awkwardDays)) {
  test(`the demo's leave is accepted on ${name}, and someone is away`, async context => {
    const server = await startTestServer({now: `${today}T09:00:00Z`});
    context.after(() => server.stop());
    const demo = await foundCompanies(server.services);
    await seedLeave(demo);
    const {org_id} = demo.people.admin;
    const away = await absencesBetween(reading(server.services), org_id, today);
    assert.equal(away.length, 2);
  });
}
