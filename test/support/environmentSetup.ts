import { ADMIN_SDK_VARIABLES } from '../../dev/emulatorSettings';

Object.assign(process.env, ADMIN_SDK_VARIABLES);
