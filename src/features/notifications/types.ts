import type { Schemas } from '../../api';

export type Notification = Schemas['Notification'];
