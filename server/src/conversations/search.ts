import { contactQuery } from '@staff-messaging/contract/contact-search';
import { sql, type SQL } from 'drizzle-orm';
import { passing } from '../contacts/search';
import { searchQuery } from '../messages/search-words';
import { NEWEST_FIRST } from './order';
import { conversationJoins, conversationJson } from './view';

/**
 * With this many matching messages, walking the inbox from the top fills a page sooner than gathering them all:
 * the walk reads about 40 × messages ÷ matches.
 */
const COMMON_HITS = sql`(select sqrt(40 * greatest(reltuples, 500000))::int from pg_class where oid = 'messages'::regclass)`;
/** So few letters can begin a word in most messages, and the word index gathers them all before it gives one. */
const FEW_LETTERS = 3;
const SAMPLED_CONVERSATIONS = sql.raw('1000');

/** About the row `contacts`. The test of the whole text is the one that the index serves. */
function contactHolds(typed: string, within: 'all' | 'name'): SQL {
  const test = contactQuery(typed)?.match;
  return test ? sql`deleted_at is null and ${passing({ ...test, within })}` : sql`false`;
}

/** Whether the latest messages of the newest conversations are enough to fill the page. */
function fillsFromTop(holdsWords: SQL, where: SQL, size: SQL): SQL {
  return sql`exists (
    select from (
      select c.last_message_id from conversations c where ${where} ${NEWEST_FIRST} limit ${SAMPLED_CONVERSATIONS}
    ) c
    where (select ${holdsWords} from messages m where m.id = c.last_message_id) offset ${size})`;
}

/**
 * A page of the conversations that pass `where` and whose contact's name or one of whose messages holds what
 * was typed, as `row` and `match`. Only one of its two branches runs, and `hits` is read no further than needed.
 */
export function searchStatement(workspaceId: string, typed: string, where: SQL, size: SQL): SQL {
  const holdsWords = sql`m.search @@ ${searchQuery(typed)}::tsquery`;
  const plainlyCommon = typed.length <= FEW_LETTERS ? fillsFromTop(holdsWords, where, size) : sql`false`;
  const isNamed = contactHolds(typed, 'name');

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

  // Hidden in a coalesce, a rare word can't make the planner read the word index, or a whole thread, for each one.
  const fromTop = sql`
    select c.*, hit.seq as match_seq
    from conversations c left join lateral (
      select m.seq from messages m where m.conversation_id = c.id and coalesce(${holdsWords}, false)
      order by m.seq desc limit 1
    ) hit on true
    where (select common from words) and ${where}
      and (hit.seq is not null or (select ${isNamed} from contacts where id = c.contact_id))
    ${NEWEST_FIRST} limit ${size}`;

  return sql`
    with hits as materialized (
      select m.conversation_id, m.seq from messages m where m.workspace_id = ${workspaceId} and ${holdsWords}
    ),
    words as (select ${plainlyCommon} or exists (select from hits offset ${COMMON_HITS}) as common),
    named as (
      select id from contacts where workspace_id = ${workspaceId} and ${contactHolds(typed, 'all')} and ${isNamed}
    )
    select ${conversationJson} as row, (
      select json_build_object('id', m.id, 'seq', m.seq, 'body', m.body)
      from messages m where m.conversation_id = c.id and m.seq = c.match_seq
    ) as match
    from ((${fromHits}) union all (${fromTop})) c ${conversationJoins}
    ${NEWEST_FIRST}`;
}
