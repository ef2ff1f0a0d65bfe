export function buildInvitationMail({ email, name }, code, lifetimeDays) {
  return {
    to: email,
    subject: 'Welcome to Badlo',
    text: [
      `Hello ${name},`,
      `Your Badlo code is ${code}`,
      'Open the Badlo app, tap "Set or reset password", then "I have a code".',
      `The code works once, for ${lifetimeDays} days.`,
    ].join('\n\n'),
  };
}

export function buildResetMail({ email, name }, code, lifetimeMinutes) {
  return {
    to: email,
    subject: 'Your Badlo code',
    text: [
      `Hello ${name},`,
      `Your Badlo code is ${code}`,
      `Enter it in the app to set your password. It works once, for ${lifetimeMinutes} minutes.`,
      'If you did not ask for it, ignore this mail. Your password is unchanged.',
    ].join('\n\n'),
  };
}

export function buildResetSms({ phone }, code, lifetimeMinutes) {
  return {
    to: phone,
    text: `${code} is your Badlo code. It works for ${lifetimeMinutes} minutes. Do not share it.`,
  };
}
