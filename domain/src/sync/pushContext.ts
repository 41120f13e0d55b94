import type { Change, RecordKey } from '../records/entities';
import type { Role } from '../records/member';

/** The account that pushes, with its role at that moment. */
export interface Actor {
  userId: string;
  restaurantId: string;
  role: Role;
}

export interface PushContext {
  actor: Actor;
  /** Device time when the request was sent. */
  sentAt: string;
  /** Server time when the request was received. */
  receivedAt: string;
  /** Looks up a record of the actor's restaurant, including those accepted earlier in the same push. */
  findChange: (key: RecordKey) => Change | undefined;
}
