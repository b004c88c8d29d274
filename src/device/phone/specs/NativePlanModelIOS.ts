import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with a `PlanModelAvailability`. */
  getAvailability(): Promise<string>;
  generate(
    requestId: string,
    instructions: string,
    input: string,
    taskIds: string[],
  ): Promise<string>;
  cancelGeneration(requestId: string): void;
}

export default TurboModuleRegistry.get<Spec>('EvenlarkPlanModelIOS');
