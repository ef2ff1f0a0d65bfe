import { emailField } from '@badlo/domain/schemas/auth';
import { createSmtpMailer } from '../../adapters/smtpMailer';
import { readMailSettings } from '../../config/settings';
import { PasswordCodesService } from '../../staff/passwordCodes.service';
import { StaffModule } from '../../staff/staff.module';
import { StaffService } from '../../staff/staff.service';
import { runWithService } from '../runWithService';

async function inviteStaff(email) {
  const adapters = { mailer: createSmtpMailer(readMailSettings(process.env)) };
  await runWithService(
    { module: StaffModule, service: PasswordCodesService, adapters },
    codes => codes.sendInvitation(email),
  );
  console.log(`Sent a code to ${email}.`);
}

async function setActive(email, isActive) {
  await runWithService({ module: StaffModule, service: StaffService }, staff =>
    staff.setActive(email, isActive),
  );
  console.log(
    isActive
      ? `${email} can sign in.`
      : `${email} is deactivated and signed out.`,
  );
}

export function addStaffCommands(program) {
  const staff = program.command('staff').description('manage who can sign in');
  const addCommand = (name, description) =>
    staff
      .command(name)
      .description(description)
      .argument('<email>', 'work e-mail address', text =>
        emailField.cast(text),
      );

  addCommand('invite', 'mail a code with which to set a password').action(
    email => inviteStaff(email),
  );
  addCommand('deactivate', 'block a person and sign them out').action(email =>
    setActive(email, false),
  );
  addCommand('activate', 'let a deactivated person sign in again').action(
    email => setActive(email, true),
  );
}
