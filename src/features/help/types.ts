import type { Schemas } from '../../api';
import type { PickedFile } from '../../services';

export type SupportCase = Schemas['SupportCase'];
export type SupportMessage = Schemas['SupportMessage'];
export type Attachment = Schemas['Attachment'];
export type MessageTopic = Schemas['CreateSupportCaseRequest']['topic'];

export type MessageContent = { text: string; attachments: PickedFile[] };
