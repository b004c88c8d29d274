export type PlanModelAvailability =
  'available' | 'unsupported' | 'systemOff' | 'language' | 'downloading';

export interface PlanPrompt {
  instructions: string;
  /** JSON with the candidate tasks and the recent moods. */
  input: string;
  /** The short task ids in `input`. Guided generation restricts `taskId` to them. */
  taskIds: string[];
}

/** The on-device language model. */
export interface PlanModel {
  getAvailability(): Promise<PlanModelAvailability>;
  /**
   * Resolves with unvalidated JSON of the form `{"items": [{"taskId": "...", "reason": "..."}]}`.
   * Rejects when the model refuses or fails, or when `signal` aborts.
   */
  generate(prompt: PlanPrompt, signal: AbortSignal): Promise<string>;
}
