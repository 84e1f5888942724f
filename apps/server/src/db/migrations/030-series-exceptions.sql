-- Set for an exception: a date of a series that was edited alone. It is the start before that edit.
-- Earlier edits left no record of their scope, so every existing date counts as a regular one.
alter table events add column original_start_at timestamptz;
