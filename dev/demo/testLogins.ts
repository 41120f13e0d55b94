export const TEST_LOGINS = {
  owner: {
    label: 'Owner',
    email: 'owner@example.com',
    displayName: 'Geneviève',
  },
  staff: { label: 'Staff', email: 'staff@example.com', displayName: 'Mathieu' },
  tablet: {
    label: 'Kitchen tablet',
    email: 'tablet@example.com',
    displayName: 'Tablette de la cuisine',
  },
};

export type LoginName = keyof typeof TEST_LOGINS;
