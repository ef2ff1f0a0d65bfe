import { CommandFailure } from '../command/CommandFailure';
import { CommandProgress } from '../command/CommandProgress';
import { ErrorCallout } from '../common/ErrorCallout';
import { ScreenLayout } from '../layout/ScreenLayout';
import { VehicleIdentity } from './VehicleIdentity';

/** The frame of a screen that acts on a vehicle. While a command is pending, a spinner replaces the form. */
export function TaskLayout({
  title,
  vehicle,
  progress,
  error,
  footer,
  children,
}) {
  // A plain error stands by the button, because the form may be scrolled when it comes.
  const footerWithError = (
    <>
      {!error?.command && <ErrorCallout error={error} />}
      {footer}
    </>
  );

  return (
    <ScreenLayout title={title} footer={progress ? null : footerWithError}>
      <VehicleIdentity vehicle={vehicle} />
      {error?.command ? (
        <CommandFailure error={error} vehicle={vehicle} />
      ) : null}
      {progress ? <CommandProgress {...progress} /> : children}
    </ScreenLayout>
  );
}
