-- Up Migration

-- An order that was made from another, or that is the first leg of a trip with a change.
CREATE TABLE journey_links (
  order_id uuid PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
  -- The id of the journey's first order, which needs no row here. No foreign key: a dropped hold is deleted.
  journey_id uuid NOT NULL,
  -- The second leg that the traveller chose with this one, and buys as a ticket of its own.
  next_trip_id uuid REFERENCES trips ON DELETE SET NULL
);
CREATE INDEX journey_links_by_journey ON journey_links (journey_id);
