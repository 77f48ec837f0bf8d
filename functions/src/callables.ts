// The functions that take no dependency from the entry point.
export { requestDeletion } from './account/requestDeletion';
export { createCard } from './cards/createCard';
export { deleteGoal } from './goals/deleteGoal';
export { saveGoal } from './goals/saveGoal';
export { deleteMeasurement } from './measurements/deleteMeasurement';
export { saveMeasurement } from './measurements/saveMeasurement';
export { submitMeasurement } from './measurements/submitMeasurement';
export { getRecommended } from './workouts/getRecommended';
