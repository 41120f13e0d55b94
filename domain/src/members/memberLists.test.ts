import type { Member } from '../records/member';
import { createMember } from '../testing/factories';
import {
  isDuplicateName,
  isLastOwner,
  listNameOnlyMembers,
} from './memberLists';

function createNameOnlyMember(
  displayName: string,
  overrides: Partial<Member> = {},
) {
  return createMember({ displayName, isNameOnly: true, ...overrides });
}

test('an accented name sorts with its base letter', () => {
  const members = ['Zoé', 'Émile', 'Amina'].map(name =>
    createNameOnlyMember(name),
  );

  const names = listNameOnlyMembers(members).map(member => member.displayName);

  expect(names).toEqual(['Amina', 'Émile', 'Zoé']);
});

test.each(['Émile Roy', 'émile roy', 'Emile Roy', ' Émile  Roy '])(
  '"%s" duplicates "Émile Roy"',
  displayName => {
    expect(
      isDuplicateName([createNameOnlyMember('Émile Roy')], displayName),
    ).toBe(true);
  },
);

test("a removed member's name is not a duplicate", () => {
  const members = [createNameOnlyMember('Luis', { active: false })];

  expect(isDuplicateName(members, 'Luis')).toBe(false);
});

test('the name of a member with an account is not a duplicate', () => {
  const members = [createMember({ displayName: 'Luis', isNameOnly: false })];

  expect(isDuplicateName(members, 'Luis')).toBe(false);
});

test('isLastOwner ignores a removed owner', () => {
  const owner = createMember({ role: 'owner' });
  const removedOwner = createMember({ role: 'owner', active: false });

  expect(isLastOwner([owner, removedOwner], owner.id)).toBe(true);
});
