import type {FocusGrant, SystemAccess} from '../../src/model/focus';
import type {Clock} from '../../src/services/device/Clock';
import type {
  AppSelection,
  FocusShield,
  PickerLabels,
  ShieldPlan,
} from '../../src/services/focus/FocusShield';

/** What the operating system keeps between launches. */
export interface FakeSystemState {
  platform: 'ios' | 'android';
  /** A grant is absent until it is requested. */
  grants: Partial<Record<FocusGrant, boolean>>;
  /** Incremented when Screen Time access is lost, which voids earlier selection tokens. */
  tokenVersion: number;
}

interface TokenPayload {
  appNames: string[];
  tokenVersion: number;
}

const REQUIRED_GRANTS = {
  ios: ['screenTime'],
  android: ['usageAccess', 'overlay', 'exactAlarm'],
} as const;

/** An iPhone that was never asked, whose user allows each request and picks two apps. */
export class FakeFocusShield implements FocusShield {
  system: FakeSystemState = {platform: 'ios', grants: {}, tokenVersion: 0};
  isSupported = true;
  plan: ShieldPlan | null = null;
  /** These methods reject. */
  readonly failingMethods = new Set<keyof FocusShield>();
  /** The user's answer to the prompt or settings page of a grant. */
  answerRequest: (grant: FocusGrant) => Promise<boolean> = async () => true;
  /** The app names that the user selects, or null to cancel. */
  answerPicker: (
    selectedNames: string[],
    labels: PickerLabels,
  ) => Promise<string[] | null> = async () => ['Clips', 'Feed'];

  constructor(private readonly clock: Clock) {}

  async getAccess(): Promise<SystemAccess> {
    this.throwIfFailing('getAccess');
    return this.readAccess();
  }

  async requestAccess(grant: FocusGrant): Promise<SystemAccess> {
    this.throwIfFailing('requestAccess');
    this.setGrant(grant, await this.answerRequest(grant));
    return this.readAccess();
  }

  async pickApps(
    selectionToken: string,
    labels: PickerLabels,
  ): Promise<AppSelection | null> {
    this.throwIfFailing('pickApps');
    const appNames = await this.answerPicker(
      this.decodeToken(selectionToken),
      labels,
    );
    return appNames && this.createSelection(appNames);
  }

  async schedule(plan: ShieldPlan): Promise<void> {
    this.throwIfFailing('schedule');
    this.plan = plan;
  }

  async clear(): Promise<void> {
    this.throwIfFailing('clear');
    this.plan = null;
  }

  readAccess(): SystemAccess {
    const {platform, grants} = this.system;
    const requiredGrants: readonly FocusGrant[] = REQUIRED_GRANTS[platform];
    const missingGrants = requiredGrants.filter(grant => !grants[grant]);
    let status: SystemAccess['status'] = 'notDetermined';
    if (!this.isSupported) {
      status = 'unsupported';
    } else if (missingGrants.length === 0) {
      status = 'granted';
    } else if (missingGrants.some(grant => grant in grants)) {
      status = 'denied';
    }
    return {status, requiredGrants, missingGrants};
  }

  /** A change in the system settings, which the app sees when it returns to the foreground. */
  setGrant(grant: FocusGrant, isGranted: boolean): void {
    this.system.grants[grant] = isGranted;
    if (grant === 'screenTime' && !isGranted) {
      this.system.tokenVersion += 1;
    }
  }

  setAllGrants(isGranted: boolean): void {
    for (const grant of REQUIRED_GRANTS[this.system.platform]) {
      this.setGrant(grant, isGranted);
    }
  }

  createSelection(appNames: string[]): AppSelection {
    const payload: TokenPayload = {
      appNames,
      tokenVersion: this.system.tokenVersion,
    };
    return {
      token: appNames.length === 0 ? '' : JSON.stringify(payload),
      count: appNames.length,
    };
  }

  findActiveInterval(): ShieldPlan['intervals'][number] | undefined {
    const nowMs = this.clock.getNow().getTime();
    return this.plan?.intervals.find(
      ({startMs, endMs}) => startMs <= nowMs && nowMs < endMs,
    );
  }

  /** Depends only on the stored plan, the grants and the clock, as on a phone. */
  listShieldedApps(): string[] {
    const isShielding =
      this.readAccess().status === 'granted' && this.findActiveInterval();
    return this.plan && isShielding
      ? this.decodeToken(this.plan.selectionToken)
      : [];
  }

  private decodeToken(selectionToken: string): string[] {
    if (selectionToken === '') {
      return [];
    }
    const {appNames, tokenVersion}: TokenPayload = JSON.parse(selectionToken);
    return tokenVersion === this.system.tokenVersion ? appNames : [];
  }

  private throwIfFailing(method: keyof FocusShield): void {
    if (this.failingMethods.has(method)) {
      throw new Error(`failingMethods contains "${method}"`);
    }
  }
}
