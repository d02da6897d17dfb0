/** Returns the label of a link or a person's role, with its stake and position. */
export function describeRole({ role, shareRatio, position }, t, formatPercent) {
  if (role === 'officer' && position) return position;
  const label =
    role === 'shareholder'
      ? t(shareRatio === null ? 'unknownStake' : 'stake', {
          ratio: formatPercent(shareRatio),
        })
      : t(`roles.${role}`);
  return position ? `${label} · ${position}` : label;
}

/** Returns one `{company, roles}` entry for each company, in the order of `roles`. */
export function groupRolesByCompany(roles) {
  const groups = new Map();
  for (const role of roles) {
    const group = groups.get(role.company.id) ?? {
      company: role.company,
      roles: [],
    };
    group.roles.push(role);
    groups.set(role.company.id, group);
  }
  return [...groups.values()];
}
