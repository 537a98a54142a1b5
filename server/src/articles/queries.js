import { queryRow, queryRows, sql } from '../database/sql.js';

/** Keeps `updated_at` unless the content differs, so that phones keep their cached copy. */
export async function upsertArticle(db, article, now) {
  await db.query(sql`
    INSERT INTO articles AS stored (
      slug, topic, title, summary, trades, event_kind, display_order, reading_minutes, body, updated_at)
    VALUES (
      ${article.slug}, ${article.topic}, ${article.title}, ${article.summary}, ${article.trades},
      ${article.eventKind}, ${article.order}, ${article.readingMinutes}, ${article.body}, ${now})
    ON CONFLICT (slug) DO UPDATE SET
      topic = excluded.topic, title = excluded.title, summary = excluded.summary,
      trades = excluded.trades, event_kind = excluded.event_kind,
      display_order = excluded.display_order, reading_minutes = excluded.reading_minutes,
      body = excluded.body,
      updated_at = CASE
        WHEN (stored.topic, stored.title, stored.summary, stored.trades, stored.event_kind, stored.body)
          IS DISTINCT FROM
          (excluded.topic, excluded.title, excluded.summary, excluded.trades, excluded.event_kind, excluded.body)
        THEN excluded.updated_at
        ELSE stored.updated_at
      END`);
}

export function findArticles(db) {
  return queryRows(
    db,
    sql`
      SELECT id, slug, topic, title, summary, trades::text[], event_kind, reading_minutes, updated_at
      FROM articles
      ORDER BY display_order NULLS LAST, lower(topic), lower(title), slug`,
  );
}

export function findArticle(db, articleId) {
  return queryRow(
    db,
    sql`
      SELECT id, topic, title, summary, trades::text[], event_kind, reading_minutes, updated_at, body
      FROM articles WHERE id = ${articleId}`,
  );
}
