import { SetPassword } from '../screens/Access/SetPassword';
import { SignIn } from '../screens/Access/SignIn';
import { AuditEntry } from '../screens/Audit/AuditEntry';
import { AuditLog } from '../screens/Audit/AuditLog';
import { BatteryDetail } from '../screens/Battery/BatteryDetail';
import { ExchangeBattery } from '../screens/Battery/ExchangeBattery';
import { IssueBattery } from '../screens/Battery/IssueBattery';
import { RemoveBattery } from '../screens/Battery/RemoveBattery';
import { UnlockBattery } from '../screens/Battery/UnlockBattery';
import { Home } from '../screens/Home/Home';
import { Scanner } from '../screens/Home/Scanner';
import { IssueDetail } from '../screens/Issues/IssueDetail';
import { IssueList } from '../screens/Issues/IssueList';
import { Outbox } from '../screens/Issues/Outbox';
import { PhotoViewer } from '../screens/Issues/PhotoViewer';
import { ReportIssue } from '../screens/Issues/ReportIssue';
import { DisableKeyfob } from '../screens/Keyfob/DisableKeyfob';
import { ProvisionKeyfob } from '../screens/Keyfob/ProvisionKeyfob';
import { ChangeStatus } from '../screens/Vehicle/ChangeStatus';
import { SetRedeploymentDate } from '../screens/Vehicle/SetRedeploymentDate';
import { VehicleDetail } from '../screens/Vehicle/VehicleDetail';
import { WalletStatement } from '../screens/Wallet/WalletStatement';

// The first screen of each set opens first.

export const SIGNED_OUT_SCREENS = { SignIn, SetPassword };

export const SIGNED_IN_SCREENS = {
  Home,
  Scanner,
  VehicleDetail,
  ChangeStatus,
  SetRedeploymentDate,
  WalletStatement,
  BatteryDetail,
  UnlockBattery,
  RemoveBattery,
  IssueBattery,
  ExchangeBattery,
  ProvisionKeyfob,
  DisableKeyfob,
  ReportIssue,
  IssueList,
  IssueDetail,
  PhotoViewer,
  Outbox,
  AuditLog,
  AuditEntry,
};
