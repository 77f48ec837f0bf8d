// The functions that take no dependency from the entry point.
export * from './account/requestDeletion';
export * from './cards/createCard';
export * from './goals/deleteGoal';
export * from './goals/saveGoal';
export * from './measurements/deleteMeasurement';
export * from './measurements/saveMeasurement';
export * from './measurements/submitMeasurement';
export * from './workouts/getRecommended';
