import {createContext} from 'react';
import type {QueueSender} from './QueueSender';

export const QueueContext = createContext<QueueSender | null>(null);
