export default `
-- One row for the whole grid, so that an emptied grid differs from one never set.
create table quick_actions (
  membership_id text primary key,
  org_id text not null,
  action_keys json not null,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);

-- Finds who in a team is away without reading anyone's earlier leave.
create index leave_requests_by_member_end
  on leave_requests (membership_id, "end", start, status, half);
`;
