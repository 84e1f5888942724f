import { randomUUID } from 'node:crypto';

/** A public moment, unless `fields` differ. */
export function createPost(author, fields = {}, id = randomUUID()) {
  const body = { text: 'What a morning', audience: 'public', ...fields };
  return author.api.createPost({ params: { id }, body });
}

export function createComment(author, post, text = 'Well done', id = randomUUID()) {
  return author.api.createComment({ params: { id }, body: { postId: post.id, text } });
}
