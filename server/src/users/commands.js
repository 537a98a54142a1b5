import { parseEmail, parseId } from '../admin/parsers.js';
import { activateUser, deactivateUser, issueResetCode } from './access.js';
import { findSphereUsers } from './queries.js';

export function addUserCommands(program, createAction) {
  const user = program.command('user').description('Manage accounts');

  function addEmailCommand(name, description, serviceFunction) {
    user
      .command(name)
      .description(description)
      .requiredOption('--email <address>', 'e-mail address', parseEmail)
      .action(
        createAction((dependencies, { email }) =>
          serviceFunction(dependencies, email),
        ),
      );
  }

  user
    .command('list')
    .description("List a sphere's accounts")
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .action(
      createAction(({ pool }, { sphere }) => findSphereUsers(pool, sphere)),
    );

  addEmailCommand(
    'deactivate',
    'Sign a user out everywhere, and cancel and reroute their open jobs',
    deactivateUser,
  );
  addEmailCommand('activate', 'Let a user sign in again', activateUser);
  addEmailCommand(
    'reset-password',
    'Create a password reset code and print it once',
    issueResetCode,
  );
}
