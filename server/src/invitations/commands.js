import {
  parseEmail,
  parseId,
  parseName,
  createChoiceParser,
} from '../admin/parsers.js';
import { ROLES } from '../schemas.js';
import { findSphereInvitations } from './queries.js';
import { createInvitation, revokeInvitation } from './service.js';

export function addInvitationCommands(program, createAction) {
  const invitation = program
    .command('invitation')
    .description('Invite people to the app');

  invitation
    .command('create')
    .description('Create an invitation and print its code once')
    .requiredOption('--company <id>', 'company ID', parseId)
    .requiredOption('--email <address>', 'e-mail address', parseEmail)
    .requiredOption('--name <name>', 'display name', parseName)
    .requiredOption(
      '--role <role>',
      ROLES.join(' or '),
      createChoiceParser(ROLES),
    )
    .action(
      createAction((dependencies, { company, email, name, role }) =>
        createInvitation(dependencies, {
          companyId: company,
          email,
          displayName: name,
          role,
        }),
      ),
    );

  invitation
    .command('list')
    .description("List a sphere's invitations and reset codes")
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .action(
      createAction(({ pool, clock }, { sphere }) =>
        findSphereInvitations(pool, sphere, clock.now()),
      ),
    );

  invitation
    .command('revoke')
    .description('Revoke an unused invitation')
    .argument('<id>', 'invitation ID', parseId)
    .action(createAction(revokeInvitation));
}
