export const aiPlan = {} as const;
