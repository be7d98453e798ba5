import { createRobotStore, type RobotDependencies, type RobotStore } from './robot-store';
import { createRunStore, type RunStore } from './run-store';

interface RobotStores {
  robot: RobotStore;
  run: RunStore;
}

export function createRobotStores(dependencies: RobotDependencies): RobotStores {
  const robot = createRobotStore(dependencies);
  return { robot, run: createRunStore(robot, dependencies.system) };
}
