import type { SignInFlow } from '../../../services/sync/createSignInFlow';

export interface StepProps {
  flow: SignInFlow;
  onBack: () => void;
}
