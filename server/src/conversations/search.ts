import { contactQuery } from '@staff-messaging/contract/contact-search';
import { sql, type SQL } from 'drizzle-orm';
import { passing } from '../contacts/search';
import { searchQuery } from '../messages/search-words';
import { NEWEST_FIRST } from './order';
import { conversationJoins, conversationJson } from './view';

/** With this many matching messages, walking the inbox from the top fills a page sooner than gathering them all. */
const COMMON_HITS = sql.raw('5000');

function namedContacts(workspaceId: string, typed: string): SQL {
  const test = contactQuery(typed)?.match;
  // The test of the whole text is the one that the index serves; the other narrows it to the name.
  const named = test ? sql`${passing(test)} and ${passing({ ...test, within: 'name' })}` : sql`false`;
  return sql`select id from contacts where workspace_id = ${workspaceId} and deleted_at is null and ${named}`;
}

/**
 * A page of the conversations that pass `where` and whose contact's name or one of whose messages holds what
 * was typed, as `row` and `match`. Only one of its two branches runs, and `hits` is read no further than needed.
 */
export function searchStatement(workspaceId: string, typed: string, where: SQL, size: SQL): SQL {
  const holdsWords = sql`m.search @@ ${searchQuery(typed)}::tsquery`;

  const fromHits = sql`
    select c.*, hit.seq as match_seq
    from (
      select id, max(seq) as seq from (
        select conversation_id as id, seq from hits
        union all
        select c.id, null from named join conversations c on c.contact_id = named.id
      ) either group by id
    ) hit join conversations c on c.id = hit.id
    where not (select common from words) and ${where}
    ${NEWEST_FIRST} limit ${size}`;

  // "is true" keeps the planner from reading the word index again for each conversation.
  const fromTop = sql`
    select c.*, hit.seq as match_seq
    from conversations c left join lateral (
      select m.seq from messages m where m.conversation_id = c.id and (${holdsWords}) is true
      order by m.seq desc limit 1
    ) hit on true
    where (select common from words) and ${where}
      and (hit.seq is not null or c.contact_id in (select id from named))
    ${NEWEST_FIRST} limit ${size}`;

  return sql`
    with hits as materialized (
      select m.conversation_id, m.seq from messages m where m.workspace_id = ${workspaceId} and ${holdsWords}
    ),
    words as (select exists (select from hits offset ${COMMON_HITS}) as common),
    named as (${namedContacts(workspaceId, typed)})
    select ${conversationJson} as row, (
      select json_build_object('id', m.id, 'seq', m.seq, 'body', m.body)
      from messages m where m.conversation_id = c.id and m.seq = c.match_seq
    ) as match
    from ((${fromHits}) union all (${fromTop})) c ${conversationJoins}
    ${NEWEST_FIRST}`;
}
