-- pg_dump of a database that release 0.1.0 wrote. Load it in one transaction, and never edit it.
SET LOCAL check_function_bodies = false;
CREATE SCHEMA pgboss;
CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
CREATE TYPE pgboss.job_state AS ENUM (
    'created',
    'retry',
    'active',
    'completed',
    'cancelled',
    'failed'
);
CREATE FUNCTION pgboss.create_queue(queue_name text, options json) RETURNS void
    LANGUAGE plpgsql
    AS $_$
    DECLARE
      table_name varchar := 'j' || encode(sha224(queue_name::bytea), 'hex');
      queue_created_on timestamptz;
    BEGIN
      WITH q as (
      INSERT INTO pgboss.queue (
        name,
        policy,
        retry_limit,
        retry_delay,
        retry_backoff,
        expire_seconds,
        retention_minutes,
        dead_letter,
        partition_name
      )
      VALUES (
        queue_name,
        options->>'policy',
        (options->>'retryLimit')::int,
        (options->>'retryDelay')::int,
        (options->>'retryBackoff')::bool,
        (options->>'expireInSeconds')::int,
        (options->>'retentionMinutes')::int,
        options->>'deadLetter',
        table_name
      )
      ON CONFLICT DO NOTHING
      RETURNING created_on
      )
      SELECT created_on into queue_created_on from q;
      IF queue_created_on IS NULL THEN
        RETURN;
      END IF;
      EXECUTE format('CREATE TABLE pgboss.%I (LIKE pgboss.job INCLUDING DEFAULTS)', table_name);
      EXECUTE format('ALTER TABLE pgboss.%1$I ADD PRIMARY KEY (name, id)', table_name);
      EXECUTE format('ALTER TABLE pgboss.%1$I ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue (name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED', table_name);
      EXECUTE format('ALTER TABLE pgboss.%1$I ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue (name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i1 ON pgboss.%1$I (name, COALESCE(singleton_key, '''')) WHERE state = ''created'' AND policy = ''short''', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i2 ON pgboss.%1$I (name, COALESCE(singleton_key, '''')) WHERE state = ''active'' AND policy = ''singleton''', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i3 ON pgboss.%1$I (name, state, COALESCE(singleton_key, '''')) WHERE state <= ''active'' AND policy = ''stately''', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i4 ON pgboss.%1$I (name, singleton_on, COALESCE(singleton_key, '''')) WHERE state <> ''cancelled'' AND singleton_on IS NOT NULL', table_name);
      EXECUTE format('CREATE INDEX %1$s_i5 ON pgboss.%1$I (name, start_after) INCLUDE (priority, created_on, id) WHERE state < ''active''', table_name);
      EXECUTE format('ALTER TABLE pgboss.%I ADD CONSTRAINT cjc CHECK (name=%L)', table_name, queue_name);
      EXECUTE format('ALTER TABLE pgboss.job ATTACH PARTITION pgboss.%I FOR VALUES IN (%L)', table_name, queue_name);
    END;
    $_$;
CREATE FUNCTION pgboss.delete_queue(queue_name text) RETURNS void
    LANGUAGE plpgsql
    AS $$
    DECLARE
      table_name varchar;
    BEGIN
      WITH deleted as (
        DELETE FROM pgboss.queue
        WHERE name = queue_name
        RETURNING partition_name
      )
      SELECT partition_name from deleted INTO table_name;
      EXECUTE format('DROP TABLE IF EXISTS pgboss.%I', table_name);
    END;
    $$;
CREATE FUNCTION public.lock_inventory(owner_id uuid, locked_id uuid) RETURNS timestamp with time zone
    LANGUAGE plpgsql
    AS $$
BEGIN
  PERFORM take_locks(owner_id, locked_id);
  RETURN (SELECT min(expires_at) FROM orders WHERE inventory_id = locked_id AND expires_at IS NOT NULL);
END $$;
CREATE TABLE public.orders (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    user_id uuid,
    organization_id uuid NOT NULL,
    inventory_id uuid NOT NULL,
    status text NOT NULL,
    subject jsonb NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    lines jsonb NOT NULL,
    total_mru numeric(14,2) NOT NULL,
    discount_mru numeric(14,2) DEFAULT 0 NOT NULL,
    use_points boolean,
    points_used integer DEFAULT 0 NOT NULL,
    points_held integer DEFAULT 0 NOT NULL,
    revision integer DEFAULT 1 NOT NULL,
    expires_at timestamp with time zone,
    ended_by text,
    ended_at timestamp with time zone,
    moved_by_carrier boolean DEFAULT false NOT NULL,
    payment_id uuid,
    payment_under_way boolean DEFAULT false NOT NULL,
    paid_at timestamp with time zone,
    refunded_mru numeric(14,2) DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT orders_check CHECK (((refunded_mru >= (0)::numeric) AND (refunded_mru <= total_mru))),
    CONSTRAINT orders_check1 CHECK (((expires_at IS NOT NULL) = (status = ANY (ARRAY['requested'::text, 'pending_payment'::text])))),
    CONSTRAINT orders_ended_by_check CHECK ((ended_by = ANY (ARRAY['deadline'::text, 'traveller'::text, 'provider'::text, 'support'::text]))),
    CONSTRAINT orders_kind_check CHECK ((kind = ANY (ARRAY['booking'::text, 'rental'::text]))),
    CONSTRAINT orders_status_check CHECK ((status = ANY (ARRAY['requested'::text, 'pending_payment'::text, 'confirmed'::text, 'used'::text, 'active'::text, 'returned'::text, 'expired'::text, 'declined'::text, 'cancelled'::text]))),
    CONSTRAINT orders_total_mru_check CHECK ((total_mru > (0)::numeric))
);
CREATE FUNCTION public.lock_order(order_id uuid) RETURNS SETOF public.orders
    LANGUAGE plpgsql
    AS $$
BEGIN
  PERFORM take_locks(user_id, inventory_id) FROM orders WHERE id = order_id;
  RETURN QUERY SELECT * FROM orders WHERE id = order_id;
END $$;
CREATE FUNCTION public.loyalty_balance(owner_id uuid, at timestamp with time zone) RETURNS integer
    LANGUAGE plpgsql STABLE
    AS $$
BEGIN
  RETURN (SELECT coalesce(sum(points), 0) FROM loyalty_entries WHERE user_id = owner_id)
       + (SELECT coalesce(sum(points_held), 0) FROM orders WHERE user_id = owner_id AND expires_at <= at);
END $$;
CREATE FUNCTION public.rate_organizations() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  UPDATE organizations SET rating_sum = rating_sum + added.stars, rating_count = rating_count + added.reviews
  FROM (SELECT organization_id, sum(stars) AS stars, count(*) AS reviews FROM new_reviews GROUP BY 1) added
  WHERE id = added.organization_id;
  RETURN NULL;
END $$;
CREATE FUNCTION public.rate_vehicles() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  UPDATE vehicles SET rating_sum = rating_sum + added.stars, rating_count = rating_count + added.reviews
  FROM (
    SELECT target_id, sum(stars) AS stars, count(*) AS reviews FROM new_reviews WHERE target_type = 'vehicle' GROUP BY 1
  ) added
  WHERE id = added.target_id;
  RETURN NULL;
END $$;
CREATE FUNCTION public.refuse_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
CREATE FUNCTION public.renew_version() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  NEW.version = gen_random_uuid();
  RETURN NEW;
END $$;
CREATE FUNCTION public.revise_catalogues(cities text[]) RETURNS void
    LANGUAGE sql
    AS $$
  INSERT INTO catalogue_revisions (city) SELECT DISTINCT unnest(cities) ORDER BY 1
  ON CONFLICT (city) DO UPDATE SET revision = excluded.revision
$$;
CREATE FUNCTION public.revise_for_agency() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  PERFORM revise_catalogues(ARRAY(SELECT city FROM vehicles WHERE agency_id = NEW.id));
  RETURN NULL;
END $$;
CREATE FUNCTION public.revise_for_vehicles() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    PERFORM revise_catalogues(ARRAY(SELECT city FROM changed UNION SELECT city FROM former));
  ELSE
    PERFORM revise_catalogues(ARRAY(SELECT city FROM changed));
  END IF;
  RETURN NULL;
END $$;
CREATE FUNCTION public.take_locks(user_id uuid, inventory_id uuid) RETURNS void
    LANGUAGE plpgsql
    AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(1, hashtext(user_id::text));
  PERFORM pg_advisory_xact_lock(2, hashtext(inventory_id::text));
END $$;
CREATE TABLE pgboss.archive (
    id uuid NOT NULL,
    name text NOT NULL,
    priority integer NOT NULL,
    data jsonb,
    state pgboss.job_state NOT NULL,
    retry_limit integer NOT NULL,
    retry_count integer NOT NULL,
    retry_delay integer NOT NULL,
    retry_backoff boolean NOT NULL,
    start_after timestamp with time zone NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval NOT NULL,
    created_on timestamp with time zone NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    archived_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.job (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text
)
PARTITION BY LIST (name);
CREATE TABLE pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4 (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'counter-sale-sms'::text))
);
CREATE TABLE pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'notification-sms'::text))
);
CREATE TABLE pgboss.queue (
    name text NOT NULL,
    policy text,
    retry_limit integer,
    retry_delay integer,
    retry_backoff boolean,
    expire_seconds integer,
    retention_minutes integer,
    dead_letter text,
    partition_name text,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    updated_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.schedule (
    name text NOT NULL,
    cron text NOT NULL,
    timezone text,
    data jsonb,
    options jsonb,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    updated_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.subscription (
    event text NOT NULL,
    name text NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    updated_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.version (
    version integer NOT NULL,
    maintained_on timestamp with time zone,
    cron_on timestamp with time zone,
    monitored_on timestamp with time zone
);
CREATE TABLE public.audit_log (
    id bigint NOT NULL,
    actor_id uuid,
    action text NOT NULL,
    target_id uuid NOT NULL,
    details jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.audit_log ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.audit_log_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.bookings (
    id uuid NOT NULL,
    trip_id uuid NOT NULL,
    seats text[] NOT NULL,
    passengers jsonb DEFAULT '{}'::jsonb NOT NULL,
    pickup_point jsonb,
    code text,
    qr_token text,
    sold_depart_at timestamp with time zone,
    CONSTRAINT bookings_seats_check CHECK (((cardinality(seats) >= 1) AND (cardinality(seats) <= 9)))
);
CREATE TABLE public.catalogue_revisions (
    city text NOT NULL,
    revision uuid DEFAULT gen_random_uuid() NOT NULL
);
CREATE TABLE public.counter_sales (
    id uuid NOT NULL,
    carrier_id uuid NOT NULL,
    name text NOT NULL,
    phone text,
    language text NOT NULL,
    refunded_at timestamp with time zone
);
CREATE TABLE public.departure_reminders (
    order_id uuid NOT NULL,
    starts_at timestamp with time zone NOT NULL
);
CREATE TABLE public.idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    request_hash text NOT NULL,
    result_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.installation (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.journey_links (
    order_id uuid NOT NULL,
    journey_id uuid NOT NULL,
    next_trip_id uuid
);
CREATE TABLE public.loyalty_entries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    order_id uuid,
    points integer NOT NULL,
    reason text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT loyalty_entries_points_check CHECK ((points <> 0)),
    CONSTRAINT loyalty_entries_reason_check CHECK ((reason = ANY (ARRAY['earned'::text, 'spent'::text, 'returned'::text, 'taken_back'::text, 'granted'::text])))
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    key text NOT NULL,
    facts jsonb NOT NULL,
    link jsonb,
    created_at timestamp with time zone NOT NULL,
    read_at timestamp with time zone,
    CONSTRAINT notifications_kind_check CHECK ((kind = ANY (ARRAY['trip'::text, 'promo'::text, 'rental'::text, 'support'::text])))
);
CREATE TABLE public.notified_debits (
    payment_id uuid NOT NULL,
    reference text NOT NULL
);
CREATE TABLE public.order_closures (
    order_id uuid NOT NULL,
    reason text NOT NULL
);
CREATE TABLE public.organizations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    name text NOT NULL,
    city text NOT NULL,
    phone text NOT NULL,
    offices jsonb DEFAULT '[]'::jsonb NOT NULL,
    rating_sum integer DEFAULT 0 NOT NULL,
    rating_count integer DEFAULT 0 NOT NULL,
    rating_avg double precision GENERATED ALWAYS AS (round(((rating_sum)::numeric / (GREATEST(rating_count, 1))::numeric), 2)) STORED,
    CONSTRAINT organizations_kind_check CHECK ((kind = ANY (ARRAY['carrier'::text, 'agency'::text])))
);
CREATE TABLE public.payments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    order_id uuid NOT NULL,
    order_revision integer NOT NULL,
    user_id uuid NOT NULL,
    amount_mru numeric(14,2) NOT NULL,
    refunded_mru numeric(14,2) DEFAULT 0 NOT NULL,
    wallet text NOT NULL,
    wallet_phone_sealed text,
    provider_ref text,
    status text DEFAULT 'initiated'::text NOT NULL,
    failure_reason text,
    action_url text,
    abandoned boolean DEFAULT false NOT NULL,
    needs_review boolean DEFAULT false NOT NULL,
    receipt jsonb NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    next_check_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    succeeded_at timestamp with time zone,
    CONSTRAINT payments_amount_mru_check CHECK ((amount_mru > (0)::numeric)),
    CONSTRAINT payments_check CHECK (((refunded_mru >= (0)::numeric) AND (refunded_mru <= amount_mru))),
    CONSTRAINT payments_check1 CHECK (((next_check_at IS NOT NULL) = (status = 'initiated'::text))),
    CONSTRAINT payments_status_check CHECK ((status = ANY (ARRAY['initiated'::text, 'succeeded'::text, 'failed'::text, 'refunded'::text])))
);
CREATE TABLE public.photos (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    agency_id uuid,
    user_id uuid,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT photos_check CHECK (((agency_id IS NULL) <> (user_id IS NULL)))
);
CREATE TABLE public.promotions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    texts jsonb NOT NULL,
    recipients integer NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.refund_claims (
    refund_id uuid NOT NULL,
    agent_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.refunds (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    payment_id uuid NOT NULL,
    amount_mru numeric(14,2) NOT NULL,
    reason text NOT NULL,
    note text,
    status text DEFAULT 'owed'::text NOT NULL,
    reference text,
    created_at timestamp with time zone NOT NULL,
    paid_at timestamp with time zone,
    CONSTRAINT refunds_amount_mru_check CHECK ((amount_mru > (0)::numeric)),
    CONSTRAINT refunds_check CHECK (((paid_at IS NOT NULL) = (status = 'paid'::text))),
    CONSTRAINT refunds_status_check CHECK ((status = ANY (ARRAY['owed'::text, 'paid'::text])))
);
CREATE TABLE public.rentals (
    id uuid NOT NULL,
    with_driver boolean NOT NULL,
    driver_name text,
    deposit_mru numeric(14,2) NOT NULL,
    CONSTRAINT rentals_check CHECK ((with_driver OR (driver_name IS NULL)))
);
CREATE TABLE public.reviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    order_id uuid,
    user_id uuid,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    organization_id uuid NOT NULL,
    stars integer NOT NULL,
    text text DEFAULT ''::text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT reviews_stars_check CHECK (((stars >= 1) AND (stars <= 5))),
    CONSTRAINT reviews_target_type_check CHECK ((target_type = ANY (ARRAY['carrier'::text, 'vehicle'::text]))),
    CONSTRAINT reviews_text_check CHECK ((char_length(text) <= 500))
);
CREATE TABLE public.routes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    carrier_id uuid NOT NULL,
    origin_city text NOT NULL,
    dest_city text NOT NULL,
    distance_km integer NOT NULL,
    CONSTRAINT routes_check CHECK ((dest_city <> origin_city))
);
CREATE TABLE public.scans (
    booking_id uuid NOT NULL,
    id text NOT NULL,
    revision integer NOT NULL,
    seats text[] NOT NULL,
    scanned_by uuid NOT NULL,
    scanned_at timestamp with time zone NOT NULL,
    received bigint NOT NULL
);
ALTER TABLE public.scans ALTER COLUMN received ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.scans_received_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.seat_claims (
    trip_id uuid NOT NULL,
    seat text NOT NULL,
    booking_id uuid NOT NULL,
    user_id uuid,
    expires_at timestamp with time zone
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    generation integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_attempts (
    phone text NOT NULL,
    code_hash text,
    code_expires_at timestamp with time zone,
    sent_at jsonb DEFAULT '[]'::jsonb NOT NULL,
    failures integer DEFAULT 0 NOT NULL,
    locked_until timestamp with time zone,
    touched_at timestamp with time zone NOT NULL
);
CREATE TABLE public.support_messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    thread_id uuid NOT NULL,
    sender_id uuid NOT NULL,
    from_support boolean NOT NULL,
    text text NOT NULL,
    photo_id uuid,
    sent_at timestamp with time zone NOT NULL,
    CONSTRAINT support_messages_check CHECK (((text <> ''::text) OR (photo_id IS NOT NULL)))
);
ALTER TABLE public.support_messages ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.support_messages_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.support_threads (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    order_id uuid,
    payment_id uuid,
    status text DEFAULT 'open'::text NOT NULL,
    status_since timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT support_threads_status_check CHECK ((status = ANY (ARRAY['open'::text, 'answered'::text, 'closed'::text])))
);
CREATE TABLE public.trips (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    route_id uuid NOT NULL,
    carrier_id uuid NOT NULL,
    origin_city text NOT NULL,
    dest_city text NOT NULL,
    depart_at timestamp with time zone NOT NULL,
    duration_min integer NOT NULL,
    fare_mru numeric(14,2) NOT NULL,
    layout jsonb NOT NULL,
    seat_count integer NOT NULL,
    pickup_zone jsonb,
    pickup_fee_mru numeric(14,2) DEFAULT 0 NOT NULL,
    vehicle_kind text NOT NULL,
    amenities text[] DEFAULT '{}'::text[] NOT NULL,
    departure_point text DEFAULT ''::text NOT NULL,
    status text DEFAULT 'scheduled'::text NOT NULL,
    departed_at timestamp with time zone,
    arrived_at timestamp with time zone,
    CONSTRAINT trips_duration_min_check CHECK ((duration_min > 0)),
    CONSTRAINT trips_fare_mru_check CHECK ((fare_mru >= (1)::numeric)),
    CONSTRAINT trips_pickup_fee_mru_check CHECK ((pickup_fee_mru >= (0)::numeric)),
    CONSTRAINT trips_seat_count_check CHECK ((seat_count > 0)),
    CONSTRAINT trips_status_check CHECK ((status = ANY (ARRAY['scheduled'::text, 'boarding'::text, 'en_route'::text, 'arrived'::text, 'cancelled'::text]))),
    CONSTRAINT trips_vehicle_kind_check CHECK ((vehicle_kind = ANY (ARRAY['minibus'::text, 'coach'::text])))
);
CREATE TABLE public.unpaid_holds (
    order_id uuid NOT NULL,
    user_id uuid NOT NULL,
    minutes double precision NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text,
    name text DEFAULT ''::text NOT NULL,
    language text DEFAULT 'fr'::text NOT NULL,
    roles text[] DEFAULT '{traveller}'::text[] NOT NULL,
    org_id uuid,
    notif_prefs jsonb DEFAULT '{"trip": true, "promo": false, "rental": true}'::jsonb NOT NULL,
    deletion_requested_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT users_check CHECK (((org_id IS NOT NULL) = (roles && '{carrier_staff,agency_staff}'::text[]))),
    CONSTRAINT users_language_check CHECK ((language = ANY (ARRAY['fr'::text, 'ar'::text, 'en'::text]))),
    CONSTRAINT users_roles_check CHECK ((roles <@ '{traveller,carrier_staff,agency_staff,support}'::text[]))
);
CREATE TABLE public.vehicle_blocks (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    vehicle_id uuid NOT NULL,
    city text NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    order_id uuid,
    expires_at timestamp with time zone,
    CONSTRAINT vehicle_blocks_check CHECK ((starts_at < ends_at)),
    CONSTRAINT vehicle_blocks_check1 CHECK (((expires_at IS NULL) OR (order_id IS NOT NULL)))
);
CREATE TABLE public.vehicle_positions (
    trip_id uuid NOT NULL,
    recorded_at timestamp with time zone NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    speed_kmh double precision NOT NULL
);
CREATE TABLE public.vehicles (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    agency_id uuid NOT NULL,
    city text NOT NULL,
    type text NOT NULL,
    make text NOT NULL,
    make_key text NOT NULL,
    model text NOT NULL,
    model_key text NOT NULL,
    year integer NOT NULL,
    transmission text NOT NULL,
    fuel text NOT NULL,
    seats integer NOT NULL,
    photos text[] DEFAULT '{}'::text[] NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    day_rate_mru numeric(14,2) NOT NULL,
    driver_day_rate_mru numeric(14,2) DEFAULT 0 NOT NULL,
    driver_option text NOT NULL,
    deposit_mru numeric(14,2) DEFAULT 0 NOT NULL,
    instant_booking boolean DEFAULT false NOT NULL,
    retired boolean DEFAULT false NOT NULL,
    rating_sum integer DEFAULT 0 NOT NULL,
    rating_count integer DEFAULT 0 NOT NULL,
    rating_avg double precision GENERATED ALWAYS AS (round(((rating_sum)::numeric / (GREATEST(rating_count, 1))::numeric), 2)) STORED,
    version uuid DEFAULT gen_random_uuid() NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT vehicles_day_rate_mru_check CHECK ((day_rate_mru > (0)::numeric)),
    CONSTRAINT vehicles_deposit_mru_check CHECK ((deposit_mru >= (0)::numeric)),
    CONSTRAINT vehicles_driver_day_rate_mru_check CHECK ((driver_day_rate_mru >= (0)::numeric)),
    CONSTRAINT vehicles_driver_option_check CHECK ((driver_option = ANY (ARRAY['self'::text, 'driver'::text, 'both'::text]))),
    CONSTRAINT vehicles_fuel_check CHECK ((fuel = ANY (ARRAY['petrol'::text, 'diesel'::text, 'hybrid'::text, 'electric'::text]))),
    CONSTRAINT vehicles_seats_check CHECK ((seats > 0)),
    CONSTRAINT vehicles_transmission_check CHECK ((transmission = ANY (ARRAY['manual'::text, 'automatic'::text]))),
    CONSTRAINT vehicles_type_check CHECK ((type = ANY (ARRAY['car'::text, '4x4'::text, 'van'::text, 'bus'::text])))
);
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4 FOR VALUES IN ('counter-sale-sms');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c FOR VALUES IN ('notification-sms');
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4 VALUES
	('a06848cf-51b1-45fe-b8db-a0a6f4b45d1c', 'counter-sale-sms', 0, '{"recordId": "13fed798-2ce7-49f2-a7a1-346669d0427e"}', 'created', 12, 0, 15, true, '2027-01-07 06:00:56.341247+00', NULL, NULL, NULL, '00:15:00', '2027-01-07 06:00:56.341247+00', NULL, '2027-01-21 06:00:56.341247+00', NULL, NULL, 'standard'),
	('c7553b7f-3324-4276-9119-18ab7c39ac66', 'counter-sale-sms', 0, '{"recordId": "c9af8c74-1046-418a-9e1a-b6e5f28c19c6"}', 'created', 12, 0, 15, true, '2027-01-07 06:00:56.341247+00', NULL, NULL, NULL, '00:15:00', '2027-01-07 06:00:56.341247+00', NULL, '2027-01-21 06:00:56.341247+00', NULL, NULL, 'standard');
INSERT INTO pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c VALUES
	('1aefe9f0-b9ca-419f-af2d-04505bd8534a', 'notification-sms', 0, '{"recordId": "81bc8376-437e-45b8-b4a7-8775aba35cfc"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:51.486517+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:51.486517+00', '2027-01-07 06:00:52.077717+00', '2027-01-21 06:00:51.486517+00', NULL, NULL, 'standard'),
	('53e0d069-d900-4dc2-97d9-b41b06ed8f07', 'notification-sms', 0, '{"recordId": "e67fb80d-055f-43c8-be5b-5d975b35b407"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:51.177457+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:51.177457+00', '2027-01-07 06:00:52.103099+00', '2027-01-21 06:00:51.177457+00', NULL, NULL, 'standard'),
	('3f49aba4-cffe-44bc-830e-3f3297804f58', 'notification-sms', 0, '{"recordId": "f6ece6d7-db4b-41f9-ac6e-ff64b3042f1b"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:50.98141+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:50.98141+00', '2027-01-07 06:00:52.107406+00', '2027-01-21 06:00:50.98141+00', NULL, NULL, 'standard'),
	('fe158b87-f64e-4d02-ba82-433f933c25e9', 'notification-sms', 0, '{"recordId": "df753f3b-3372-4982-b9b2-bf95b798e331"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:51.099336+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:51.099336+00', '2027-01-07 06:00:52.11654+00', '2027-01-21 06:00:51.099336+00', NULL, NULL, 'standard'),
	('9233e8cc-a904-4f82-81a5-f7c928d155cf', 'notification-sms', 0, '{"recordId": "578fed80-a3bd-47ae-b659-0f5fef073d11"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:51.027764+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:51.027764+00', '2027-01-07 06:00:52.121785+00', '2027-01-21 06:00:51.027764+00', NULL, NULL, 'standard'),
	('9fb33de6-d137-4c06-b668-52344d7056ea', 'notification-sms', 0, '{"recordId": "1eab35a8-b246-4fb9-8ab7-a5651968e2c9"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:50.905135+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:50.905135+00', '2027-01-07 06:00:52.124679+00', '2027-01-21 06:00:50.905135+00', NULL, NULL, 'standard'),
	('e55cb291-e170-46a4-96fe-e249b7911029', 'notification-sms', 0, '{"recordId": "f38e2374-587c-4313-9c65-8d32a389aa46"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:51.070582+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:51.070582+00', '2027-01-07 06:00:52.124826+00', '2027-01-21 06:00:51.070582+00', NULL, NULL, 'standard'),
	('5af61e79-91a5-4c16-bac2-cd00b02b505f', 'notification-sms', 0, '{"recordId": "6b0b9f78-f221-41e3-a2e6-ddb12c3cd01f"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:51.155159+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:51.155159+00', '2027-01-07 06:00:52.12556+00', '2027-01-21 06:00:51.155159+00', NULL, NULL, 'standard'),
	('35b2a087-a598-4b9e-b386-18a2eb47a795', 'notification-sms', 0, '{"recordId": "48450c2e-6f6b-479b-b2e6-8232a8db21a1"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:51.002214+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:51.002214+00', '2027-01-07 06:00:52.132039+00', '2027-01-21 06:00:51.002214+00', NULL, NULL, 'standard'),
	('6e0852ca-2489-4910-ae21-20ea8079b164', 'notification-sms', 0, '{"recordId": "79fbc958-314d-4535-8098-d742e9d36117"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:50.947632+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:50.947632+00', '2027-01-07 06:00:52.130406+00', '2027-01-21 06:00:50.947632+00', NULL, NULL, 'standard'),
	('74a79371-a86d-437b-bbd9-031355e3ff32', 'notification-sms', 0, '{"recordId": "4cd4b5f7-4ad9-44db-900c-091a97c32168"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:51.13008+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:51.13008+00', '2027-01-07 06:00:52.132691+00', '2027-01-21 06:00:51.13008+00', NULL, NULL, 'standard'),
	('ccf6cdc3-af0a-47c2-82d3-c96853571cca', 'notification-sms', 0, '{"recordId": "8d194380-cee3-4d05-97fe-bbc0503ed8af"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:51.04631+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:51.04631+00', '2027-01-07 06:00:52.13138+00', '2027-01-21 06:00:51.04631+00', NULL, NULL, 'standard'),
	('81035b33-9d15-40fc-bab2-27e1e47b6319', 'notification-sms', 0, '{"recordId": "5bfcf721-e26f-4d30-829b-bc2e33252435"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:50.875147+00', '2027-01-07 06:00:52.024196+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:50.875147+00', '2027-01-07 06:00:52.135287+00', '2027-01-21 06:00:50.875147+00', NULL, NULL, 'standard'),
	('32e1f02e-07ab-4822-899f-c29fc0ca1700', 'notification-sms', 0, '{"recordId": "6bee23af-447f-4ea3-abf1-c53f74e17c4b"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.549764+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.549764+00', '2027-01-07 06:00:54.155165+00', '2027-01-21 06:00:53.549764+00', NULL, NULL, 'standard'),
	('5c84363b-47e7-4423-a4eb-1d3ebbb48a18', 'notification-sms', 0, '{"recordId": "2c9f0c41-006f-447b-8ab7-7dc6ffc540d1"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.50497+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.50497+00', '2027-01-07 06:00:54.15625+00', '2027-01-21 06:00:53.50497+00', NULL, NULL, 'standard'),
	('09ab38f4-816e-4065-b664-12249f206fa5', 'notification-sms', 0, '{"recordId": "df098816-efb7-46e7-80a5-3454ead88a67"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.620141+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.620141+00', '2027-01-07 06:00:54.158084+00', '2027-01-21 06:00:53.620141+00', NULL, NULL, 'standard'),
	('d62ec6e7-e532-4bcb-8cad-69013c677665', 'notification-sms', 0, '{"recordId": "8de0de31-89a8-4164-9e27-da0376414e9a"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.488659+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.488659+00', '2027-01-07 06:00:54.159818+00', '2027-01-21 06:00:53.488659+00', NULL, NULL, 'standard'),
	('6a1e50d1-872c-44a3-b584-453d88ff9f6a', 'notification-sms', 0, '{"recordId": "3a3431cc-2882-4e27-977a-b65bd75869e1"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.55718+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.55718+00', '2027-01-07 06:00:54.161557+00', '2027-01-21 06:00:53.55718+00', NULL, NULL, 'standard'),
	('35573652-fbf3-4662-8941-a99a87d44db2', 'notification-sms', 0, '{"recordId": "2a09f02b-762a-47b0-b454-cc5532292fe6"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:52.296222+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:52.296222+00', '2027-01-07 06:00:54.161574+00', '2027-01-21 06:00:52.296222+00', NULL, NULL, 'standard'),
	('9df383a9-438a-4567-a598-381a17ee8057', 'notification-sms', 0, '{"recordId": "d0bd3065-dd71-4240-abb6-6e4580021004"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.540177+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.540177+00', '2027-01-07 06:00:54.1625+00', '2027-01-21 06:00:53.540177+00', NULL, NULL, 'standard'),
	('f5968b43-e70e-4ae2-aa57-f0d7de03b474', 'notification-sms', 0, '{"recordId": "05472fd7-a7df-4640-875e-8f631178889c"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.582147+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.582147+00', '2027-01-07 06:00:54.163981+00', '2027-01-21 06:00:53.582147+00', NULL, NULL, 'standard'),
	('ad420756-e204-4dd6-9e5a-d851f0dff815', 'notification-sms', 0, '{"recordId": "d4c33e18-91dc-48fe-a840-205d551703c1"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.526492+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.526492+00', '2027-01-07 06:00:54.166797+00', '2027-01-21 06:00:53.526492+00', NULL, NULL, 'standard'),
	('671b1231-75ff-42dc-8005-2dffb5090ec5', 'notification-sms', 0, '{"recordId": "e4b3728a-372e-44da-a7fe-715d11833f4a"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.274371+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.274371+00', '2027-01-07 06:00:54.166237+00', '2027-01-21 06:00:53.274371+00', NULL, NULL, 'standard'),
	('c3f879f0-0034-41bc-902b-e1599f8e96df', 'notification-sms', 0, '{"recordId": "59050866-b5ac-4c37-9a04-bc7b2d65c62e"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.566568+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.566568+00', '2027-01-07 06:00:54.167921+00', '2027-01-21 06:00:53.566568+00', NULL, NULL, 'standard'),
	('5e8d9eb5-5a6c-4c52-a592-d1efc5758f57', 'notification-sms', 0, '{"recordId": "8c1ca808-a00a-4d11-b547-e8c47747d47f"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.653638+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.653638+00', '2027-01-07 06:00:54.157593+00', '2027-01-21 06:00:53.653638+00', NULL, NULL, 'standard'),
	('65476fa7-5587-4088-aeef-13788b447c0c', 'notification-sms', 0, '{"recordId": "7c348bc8-3213-43e0-b3b1-3488b8456265"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.630332+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.630332+00', '2027-01-07 06:00:54.161355+00', '2027-01-21 06:00:53.630332+00', NULL, NULL, 'standard'),
	('5b027b56-7f32-4d2e-a78e-446fc02eaa7f', 'notification-sms', 0, '{"recordId": "71d7ad67-6a61-4810-b7b7-2e7be3ad45f9"}', 'completed', 12, 0, 15, true, '2027-01-07 06:00:53.644237+00', '2027-01-07 06:00:54.143417+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:53.644237+00', '2027-01-07 06:00:54.162632+00', '2027-01-21 06:00:53.644237+00', NULL, NULL, 'standard'),
	('d7c6ce99-90eb-40db-8b26-f8a8fb53d709', 'notification-sms', 0, '{"recordId": "3bd16bf5-2c30-426e-bf12-48c967d0ba82"}', 'retry', 12, 0, 15, true, '2027-01-07 06:01:23.470732+00', '2027-01-07 06:00:56.170053+00', NULL, NULL, '00:15:00', '2027-01-07 06:00:54.307561+00', NULL, '2027-01-21 06:00:54.307561+00', NULL, NULL, 'standard'),
	('4979d134-77f4-4d94-952a-d6bd08e91da5', 'notification-sms', 0, '{"recordId": "c8605af4-92ea-4f11-a5ae-14ddd6354376"}', 'created', 12, 0, 15, true, '2027-01-07 06:00:56.341247+00', NULL, NULL, NULL, '00:15:00', '2027-01-07 06:00:56.341247+00', NULL, '2027-01-21 06:00:56.341247+00', NULL, NULL, 'standard'),
	('e341dee1-7b8a-4f22-8be5-51c5ce13ab20', 'notification-sms', 0, '{"recordId": "bab191de-57c6-445f-8043-d0a5b6242c16"}', 'created', 12, 0, 15, true, '2027-01-07 06:00:56.383384+00', NULL, NULL, NULL, '00:15:00', '2027-01-07 06:00:56.383384+00', NULL, '2027-01-21 06:00:56.383384+00', NULL, NULL, 'standard'),
	('e67b7588-d0aa-48fb-9778-a45a87db7291', 'notification-sms', 0, '{"recordId": "bd708c4c-a3fa-4e40-8f3f-22f5f41ae876"}', 'created', 12, 0, 15, true, '2027-01-07 06:00:56.403912+00', NULL, NULL, NULL, '00:15:00', '2027-01-07 06:00:56.403912+00', NULL, '2027-01-21 06:00:56.403912+00', NULL, NULL, 'standard'),
	('22afe18c-2e7c-4b88-a4ea-ce80910d01a3', 'notification-sms', 0, '{"recordId": "a65546b7-82c5-4275-97ee-19a988810a39"}', 'created', 12, 0, 15, true, '2027-01-07 06:00:56.420492+00', NULL, NULL, NULL, '00:15:00', '2027-01-07 06:00:56.420492+00', NULL, '2027-01-21 06:00:56.420492+00', NULL, NULL, 'standard');
INSERT INTO pgboss.queue VALUES
	('counter-sale-sms', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4', '2027-01-07 06:00:49.877288+00', '2027-01-07 06:00:49.877288+00'),
	('notification-sms', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c', '2027-01-07 06:00:49.912037+00', '2027-01-07 06:00:49.912037+00');
INSERT INTO pgboss.version VALUES
	(24, NULL, NULL, NULL);
INSERT INTO public.audit_log OVERRIDING SYSTEM VALUE VALUES
	(1, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', '5a632544-f515-45d5-a0c3-0233a17a6962', '{}', '2026-12-14 06:00:28+00'),
	(2, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', 'fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', '{}', '2026-12-14 06:00:29+00'),
	(3, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', 'eafac2ad-5c76-423c-bc30-7269d4051adc', '{}', '2026-12-14 06:00:30+00'),
	(4, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', '{}', '2026-12-14 06:00:31+00'),
	(5, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{}', '2026-12-14 06:00:32+00'),
	(6, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', 'c3196e72-67f2-4ae5-894e-c563337fda7b', '{}', '2026-12-14 06:00:33+00'),
	(7, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', '94be6bbd-b95b-461f-b5c5-988321c95bd4', '{}', '2026-12-14 06:00:34+00'),
	(8, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', '6b492a5b-c15c-4b79-86cf-9b8890e40e02', '{}', '2026-12-14 06:00:35+00'),
	(9, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', '79873394-ac6b-412a-bed8-03eeeb167321', '{}', '2026-12-14 06:00:36+00'),
	(10, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', '958b6458-2c36-4624-9b9d-ac2996fc7520', '{}', '2026-12-14 06:00:37+00'),
	(11, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.create', '160d4865-bce7-4859-949d-f42dd607a75f', '{}', '2026-12-14 06:00:38+00'),
	(12, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'vehicle.create', '3e42528f-034d-4ca3-a705-916e1c17380c', '{}', '2026-12-14 06:00:40+00'),
	(13, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'vehicle.create', '3c45f93b-b9bd-4fd2-9451-e73a9e10a167', '{}', '2026-12-14 06:00:41+00'),
	(14, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'vehicle.create', '9e1dd25e-e8ad-4182-8737-51504a1484db', '{}', '2026-12-14 06:00:42+00'),
	(15, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'vehicle.create', '0eea77f4-7e12-4478-9ad0-18ef4f92b8a7', '{}', '2026-12-14 06:00:43+00'),
	(16, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'vehicle.create', 'db5b62e4-d8b8-40c6-b013-f6de39c35c89', '{}', '2026-12-14 06:00:44+00'),
	(17, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'vehicle.edit', 'db5b62e4-d8b8-40c6-b013-f6de39c35c89', '{"retired": true, "descriptionChanged": false}', '2026-12-14 06:00:45+00'),
	(18, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'vehicle.block', '3e42528f-034d-4ca3-a705-916e1c17380c', '{"end": "2027-01-05T08:00:00.000Z", "start": "2027-01-02T08:00:00.000Z"}', '2026-12-14 06:00:46+00'),
	(19, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.accept', '6a47bc63-8328-49ba-9103-edb2e895ec07', '{}', '2026-12-14 06:00:48+00'),
	(20, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.driver', '6a47bc63-8328-49ba-9103-edb2e895ec07', '{}', '2026-12-14 06:00:50+00'),
	(21, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.accept', 'a98155ef-687b-40ce-bcad-e52918cced1f', '{}', '2026-12-14 06:00:52+00'),
	(22, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.accept', '971419bc-cb34-4cc2-b02f-51b29e31b431', '{}', '2026-12-14 06:00:55+00'),
	(23, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.accept', '017375ed-f159-4f6a-954f-9865d67a5aad', '{}', '2026-12-14 06:00:59+00'),
	(24, '8c64b270-8312-417b-8d81-e771e42fd394', 'ticket.scan', '8176aaa3-a722-44af-a542-5a7ceee35523', '{"seats": ["2A"], "result": "boarded"}', '2026-12-14 08:30:10+00'),
	(25, '8c64b270-8312-417b-8d81-e771e42fd394', 'ticket.scan', 'ebaaedab-e752-499f-8396-387b7ff8fb07', '{"seats": ["3A"], "result": "boarded"}', '2026-12-14 08:30:11+00'),
	(26, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.status', '5a632544-f515-45d5-a0c3-0233a17a6962', '{"to": "en_route", "from": "scheduled"}', '2026-12-14 09:05:10+00'),
	(27, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.pickup', '6a47bc63-8328-49ba-9103-edb2e895ec07', '{}', '2026-12-14 09:05:11+00'),
	(28, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.pickup', 'a98155ef-687b-40ce-bcad-e52918cced1f', '{}', '2026-12-14 09:05:12+00'),
	(29, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.pickup', '971419bc-cb34-4cc2-b02f-51b29e31b431', '{}', '2026-12-14 09:05:13+00'),
	(30, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.status', '5a632544-f515-45d5-a0c3-0233a17a6962', '{"to": "arrived", "from": "en_route"}', '2026-12-14 15:40:10+00'),
	(31, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'account.delete', '90b6fe11-3158-4327-b1c8-1eec103f0e14', '{}', '2026-12-14 15:40:16+00'),
	(32, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.return', '6a47bc63-8328-49ba-9103-edb2e895ec07', '{}', '2026-12-15 08:50:09+00'),
	(33, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.grant', '133dff84-4846-416e-939d-ddb26564e294', '{"amountMRU": "250"}', '2026-12-15 08:50:28+00'),
	(34, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.claim', '95e48ac9-af1a-40f1-b755-2a181709989f', '{}', '2026-12-15 08:50:29+00'),
	(35, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.pay', '95e48ac9-af1a-40f1-b755-2a181709989f', '{}', '2026-12-15 08:50:30+00'),
	(36, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.claim', '1074b5c9-7bae-4929-abf3-06a723fabf00', '{}', '2026-12-15 08:50:35+00'),
	(37, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.pay', '1074b5c9-7bae-4929-abf3-06a723fabf00', '{}', '2026-12-15 08:50:36+00'),
	(38, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'payment.confirm', 'e400a9d9-52a8-4821-a4c5-5195ffbb7609', '{}', '2026-12-15 08:51:06+00'),
	(39, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'payment.reject', 'a17e96e4-81fc-40a6-8fcb-d871f01267d6', '{}', '2026-12-15 08:51:10+00'),
	(40, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.close', 'cf6323dc-21f2-45ff-b24d-560ecd602a15', '{"refundMRU": "200"}', '2026-12-15 08:51:38+00'),
	(41, '8c64b270-8312-417b-8d81-e771e42fd394', 'counter_sale.create', 'a1d8871b-158a-4d7e-8a6e-96c51ad999df', '{"seats": ["8A", "8B"], "tripId": "6acf4129-e20e-4fff-9c65-953b0259d85d", "totalMRU": "1000"}', '2026-12-15 09:02:47+00'),
	(42, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.claim', '29d42db3-656a-4fb1-bf87-cf73d5194d04', '{}', '2026-12-15 09:02:49+00'),
	(43, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.pay', '29d42db3-656a-4fb1-bf87-cf73d5194d04', '{}', '2026-12-15 09:02:50+00'),
	(44, '8c64b270-8312-417b-8d81-e771e42fd394', 'counter_sale.create', '989a0727-6b5f-4aa3-94fa-35fa27f97832', '{"seats": ["6A", "6B", "6C"], "tripId": "c3196e72-67f2-4ae5-894e-c563337fda7b", "totalMRU": "2507"}', '2026-12-15 09:02:51+00'),
	(45, '8c64b270-8312-417b-8d81-e771e42fd394', 'counter_sale.create', 'b23d5d8b-10ae-4332-8581-82284970b771', '{"seats": ["9B"], "tripId": "6acf4129-e20e-4fff-9c65-953b0259d85d", "totalMRU": "500"}', '2026-12-15 09:02:52+00'),
	(46, '8c64b270-8312-417b-8d81-e771e42fd394', 'counter_sale.void', 'b23d5d8b-10ae-4332-8581-82284970b771', '{"totalMRU": "500"}', '2026-12-15 09:02:53+00'),
	(47, '8c64b270-8312-417b-8d81-e771e42fd394', 'counter_sale.create', '13fed798-2ce7-49f2-a7a1-346669d0427e', '{"seats": ["3A"], "tripId": "6b492a5b-c15c-4b79-86cf-9b8890e40e02", "totalMRU": "500"}', '2026-12-15 09:02:54+00'),
	(48, '8c64b270-8312-417b-8d81-e771e42fd394', 'counter_sale.create', 'c9af8c74-1046-418a-9e1a-b6e5f28c19c6', '{"seats": ["4A"], "tripId": "6b492a5b-c15c-4b79-86cf-9b8890e40e02", "totalMRU": "500"}', '2026-12-15 09:02:55+00'),
	(49, '8c64b270-8312-417b-8d81-e771e42fd394', 'counter_sale.create', 'c1dd09da-68a5-4375-8cfd-691233eab421', '{"seats": ["4A"], "tripId": "fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c", "totalMRU": "500"}', '2026-12-15 09:02:56+00'),
	(50, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.accept', '77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', '{}', '2026-12-15 09:02:58+00'),
	(51, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.driver', '77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', '{}', '2026-12-15 09:03:00+00'),
	(52, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.decline', '4b7eb3cc-0169-4bbc-8146-4e55c77243fb', '{}', '2026-12-15 09:03:02+00'),
	(53, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.accept', 'fa401bb2-94cf-4733-a038-de79946910a7', '{}', '2026-12-15 09:03:04+00'),
	(54, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.claim', '066cd994-7b86-4e7b-8b34-faab6c28a3b7', '{}', '2026-12-15 09:03:07+00'),
	(55, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.pay', '066cd994-7b86-4e7b-8b34-faab6c28a3b7', '{}', '2026-12-15 09:03:08+00'),
	(56, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.accept', '44b9a785-2570-4bd4-b84d-92654ba0ca04', '{}', '2026-12-15 09:03:10+00'),
	(57, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.cancel', '44b9a785-2570-4bd4-b84d-92654ba0ca04', '{}', '2026-12-15 09:03:12+00'),
	(58, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'thread.answer', 'bda5b854-0930-4c33-b071-e0bc53c52c7f', '{}', '2026-12-15 09:03:16+00'),
	(59, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'thread.close', 'c407c611-0d67-431b-8089-f9b3fba58a04', '{}', '2026-12-15 09:03:19+00'),
	(60, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'promotion.send', '65d20b9f-4d2f-44be-b8f0-86a481dee65d', '{"recipients": 7}', '2026-12-15 09:03:20+00'),
	(61, '8c64b270-8312-417b-8d81-e771e42fd394', 'ticket.scan', 'c96c2a52-0209-4bb2-86ad-4495a4f3867a', '{"seats": ["2A"], "result": "boarded"}', '2026-12-15 10:58:09+00'),
	(62, '8c64b270-8312-417b-8d81-e771e42fd394', 'ticket.scan', 'c1dd09da-68a5-4375-8cfd-691233eab421', '{"seats": ["4A"], "result": "boarded"}', '2026-12-15 10:58:10+00'),
	(63, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.status', 'fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', '{"to": "en_route", "from": "scheduled"}', '2026-12-15 10:58:11+00'),
	(64, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.status', 'eafac2ad-5c76-423c-bc30-7269d4051adc', '{"to": "boarding", "from": "scheduled"}', '2026-12-15 11:58:10+00'),
	(65, '8c64b270-8312-417b-8d81-e771e42fd394', 'ticket.scan', '667a81dd-6a5f-4868-afbf-58ef79123a83', '{"seats": ["2A", "2B", "2C"], "result": "boarded"}', '2026-12-15 11:58:11+00'),
	(66, '8c64b270-8312-417b-8d81-e771e42fd394', 'ticket.scan', '667a81dd-6a5f-4868-afbf-58ef79123a83', '{"seats": ["2A", "2B"], "result": "boarded"}', '2026-12-15 11:58:12+00'),
	(67, '8c64b270-8312-417b-8d81-e771e42fd394', 'ticket.scan', '0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', '{"seats": ["3A"], "result": "boarded"}', '2026-12-15 11:58:13+00'),
	(68, '8c64b270-8312-417b-8d81-e771e42fd394', 'ticket.scan', '0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', '{"seats": ["3A"], "result": "already_boarded"}', '2026-12-15 11:58:14+00'),
	(155, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '667a81dd-6a5f-4868-afbf-58ef79123a83', '{}', '2026-12-15 11:58:38+00'),
	(69, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.edit', '94be6bbd-b95b-461f-b5c5-988321c95bd4', '{"departAt": {"to": "2026-12-21T11:00:00.000Z", "from": "2026-12-21T08:00:00.000Z"}}', '2026-12-15 11:58:16+00'),
	(70, '8c64b270-8312-417b-8d81-e771e42fd394', 'trip.cancel', '6b492a5b-c15c-4b79-86cf-9b8890e40e02', '{"to": "cancelled", "from": "scheduled"}', '2026-12-15 11:58:17+00'),
	(71, '8c64b270-8312-417b-8d81-e771e42fd394', 'counter_sale.refund', 'c9af8c74-1046-418a-9e1a-b6e5f28c19c6', '{"totalMRU": "500"}', '2026-12-15 11:58:18+00'),
	(72, '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental.accept', 'de2d6e91-423b-4597-904b-0a3ca4196d28', '{}', '2026-12-15 11:58:20+00'),
	(73, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'refund.claim', '385e69c4-02d6-46b8-a945-1cfdec3b14ef', '{}', '2026-12-15 11:58:22+00'),
	(74, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'b9b589b9-4301-443b-bb4d-da254990d739', '{}', '2026-12-15 11:58:38+00'),
	(75, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '6a47bc63-8328-49ba-9103-edb2e895ec07', '{}', '2026-12-15 11:58:38+00'),
	(76, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'a98155ef-687b-40ce-bcad-e52918cced1f', '{}', '2026-12-15 11:58:38+00'),
	(77, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '971419bc-cb34-4cc2-b02f-51b29e31b431', '{}', '2026-12-15 11:58:38+00'),
	(78, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '0540a00b-cf04-452f-a39d-23f7c60fd618', '{}', '2026-12-15 11:58:38+00'),
	(79, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '017375ed-f159-4f6a-954f-9865d67a5aad', '{}', '2026-12-15 11:58:38+00'),
	(80, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '8176aaa3-a722-44af-a542-5a7ceee35523', '{}', '2026-12-15 11:58:38+00'),
	(81, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '70ecefde-8ccc-434a-b9bc-b1c18108a338', '{}', '2026-12-15 11:58:38+00'),
	(82, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'ebaaedab-e752-499f-8396-387b7ff8fb07', '{}', '2026-12-15 11:58:38+00'),
	(83, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'd288bf77-9a21-459c-b7ab-d5313cf1d8c1', '{}', '2026-12-15 11:58:38+00'),
	(84, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', '{}', '2026-12-15 11:58:38+00'),
	(85, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '432cf40f-2ef5-4ddd-97b6-784155549736', '{}', '2026-12-15 11:58:38+00'),
	(86, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '83f461f2-dfcf-49da-9f10-bfcf94d45f87', '{}', '2026-12-15 11:58:38+00'),
	(87, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '2fb2c446-04e8-4617-be23-a776d49bf1ac', '{}', '2026-12-15 11:58:38+00'),
	(88, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', '{}', '2026-12-15 11:58:38+00'),
	(89, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '2d3c9d62-a0b9-46be-a4c9-98b457ed716e', '{}', '2026-12-15 11:58:38+00'),
	(90, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '8984e362-3203-48b9-945e-5146128e2b98', '{}', '2026-12-15 11:58:38+00'),
	(91, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'e53da02a-2898-4156-89f4-fa789940ec0b', '{}', '2026-12-15 11:58:38+00'),
	(92, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '39e8f085-a53a-4ee5-9458-259b1b6ea71d', '{}', '2026-12-15 11:58:38+00'),
	(93, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '385c5861-e5d5-438d-ac3b-2186f209c4ed', '{}', '2026-12-15 11:58:38+00'),
	(94, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '1bec5e78-c405-4f07-8cfd-248169f20d58', '{}', '2026-12-15 11:58:38+00'),
	(95, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'ca2f902c-bbbb-49f0-8afb-bafe4902e445', '{}', '2026-12-15 11:58:38+00'),
	(96, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '16574205-bc37-4f10-a84b-2a1006cf905f', '{}', '2026-12-15 11:58:38+00'),
	(97, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '03a7f253-ddaf-48fe-86ab-4d3fd6a454a3', '{}', '2026-12-15 11:58:38+00'),
	(98, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'fe347d76-78d9-4323-b478-1e06cac2a1ef', '{}', '2026-12-15 11:58:38+00'),
	(99, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '4e910088-2462-4ae6-a1f5-723c07dce9ef', '{}', '2026-12-15 11:58:38+00'),
	(100, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'e18c9131-d58c-4fd6-bc5a-a5ffeb5d27b3', '{}', '2026-12-15 11:58:38+00'),
	(101, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '7b8d12b5-ad0e-4aeb-be06-dbf4291c10c8', '{}', '2026-12-15 11:58:38+00'),
	(102, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '667a81dd-6a5f-4868-afbf-58ef79123a83', '{}', '2026-12-15 11:58:38+00'),
	(103, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', '{}', '2026-12-15 11:58:38+00'),
	(104, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'c96c2a52-0209-4bb2-86ad-4495a4f3867a', '{}', '2026-12-15 11:58:38+00'),
	(105, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '1d893916-a095-4a70-9025-f28101f49fcd', '{}', '2026-12-15 11:58:38+00'),
	(106, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'c7c6e2f4-94d3-4855-ba3c-730b79c791a0', '{}', '2026-12-15 11:58:38+00'),
	(107, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'cf6323dc-21f2-45ff-b24d-560ecd602a15', '{}', '2026-12-15 11:58:38+00'),
	(108, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'a1d8871b-158a-4d7e-8a6e-96c51ad999df', '{}', '2026-12-15 11:58:38+00'),
	(109, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '989a0727-6b5f-4aa3-94fa-35fa27f97832', '{}', '2026-12-15 11:58:38+00'),
	(110, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'b23d5d8b-10ae-4332-8581-82284970b771', '{}', '2026-12-15 11:58:38+00'),
	(111, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '13fed798-2ce7-49f2-a7a1-346669d0427e', '{}', '2026-12-15 11:58:38+00'),
	(112, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'c9af8c74-1046-418a-9e1a-b6e5f28c19c6', '{}', '2026-12-15 11:58:38+00'),
	(113, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'c1dd09da-68a5-4375-8cfd-691233eab421', '{}', '2026-12-15 11:58:38+00'),
	(114, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', '{}', '2026-12-15 11:58:38+00'),
	(115, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '4b7eb3cc-0169-4bbc-8146-4e55c77243fb', '{}', '2026-12-15 11:58:38+00'),
	(116, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'fa401bb2-94cf-4733-a038-de79946910a7', '{}', '2026-12-15 11:58:38+00'),
	(117, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '44b9a785-2570-4bd4-b84d-92654ba0ca04', '{}', '2026-12-15 11:58:38+00'),
	(118, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'd856c380-ec2d-44e1-9400-c6510ebca4b8', '{}', '2026-12-15 11:58:38+00'),
	(119, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '6a446368-8252-4142-a73e-b61f32b50f89', '{}', '2026-12-15 11:58:38+00'),
	(120, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'de2d6e91-423b-4597-904b-0a3ca4196d28', '{}', '2026-12-15 11:58:38+00'),
	(121, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '16b77aff-4403-466c-80f7-575854a6814b', '{}', '2026-12-15 11:58:38+00'),
	(122, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'faa6c7d3-3f42-49c4-8856-b13c3597bfc4', '{}', '2026-12-15 11:58:38+00'),
	(123, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '43003538-7633-4f09-92e2-c2a03ac55465', '{}', '2026-12-15 11:58:38+00'),
	(124, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '12efa087-7dab-4973-a888-e1d92be121e2', '{}', '2026-12-15 11:58:38+00'),
	(125, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'e635cf9a-cb4e-4b82-93f6-6ec36e0351cf', '{}', '2026-12-15 11:58:38+00'),
	(126, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '35a45b5d-3073-4928-825f-f5a1037c9843', '{}', '2026-12-15 11:58:38+00'),
	(127, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'b9b589b9-4301-443b-bb4d-da254990d739', '{}', '2026-12-15 11:58:38+00'),
	(128, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '6a47bc63-8328-49ba-9103-edb2e895ec07', '{}', '2026-12-15 11:58:38+00'),
	(129, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'a98155ef-687b-40ce-bcad-e52918cced1f', '{}', '2026-12-15 11:58:38+00'),
	(130, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '971419bc-cb34-4cc2-b02f-51b29e31b431', '{}', '2026-12-15 11:58:38+00'),
	(131, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '0540a00b-cf04-452f-a39d-23f7c60fd618', '{}', '2026-12-15 11:58:38+00'),
	(132, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '017375ed-f159-4f6a-954f-9865d67a5aad', '{}', '2026-12-15 11:58:38+00'),
	(133, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '8176aaa3-a722-44af-a542-5a7ceee35523', '{}', '2026-12-15 11:58:38+00'),
	(134, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '70ecefde-8ccc-434a-b9bc-b1c18108a338', '{}', '2026-12-15 11:58:38+00'),
	(135, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'ebaaedab-e752-499f-8396-387b7ff8fb07', '{}', '2026-12-15 11:58:38+00'),
	(136, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'd288bf77-9a21-459c-b7ab-d5313cf1d8c1', '{}', '2026-12-15 11:58:38+00'),
	(137, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', '{}', '2026-12-15 11:58:38+00'),
	(138, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '432cf40f-2ef5-4ddd-97b6-784155549736', '{}', '2026-12-15 11:58:38+00'),
	(139, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '83f461f2-dfcf-49da-9f10-bfcf94d45f87', '{}', '2026-12-15 11:58:38+00'),
	(140, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '2fb2c446-04e8-4617-be23-a776d49bf1ac', '{}', '2026-12-15 11:58:38+00'),
	(141, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', '{}', '2026-12-15 11:58:38+00'),
	(142, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '2d3c9d62-a0b9-46be-a4c9-98b457ed716e', '{}', '2026-12-15 11:58:38+00'),
	(143, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '8984e362-3203-48b9-945e-5146128e2b98', '{}', '2026-12-15 11:58:38+00'),
	(144, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'e53da02a-2898-4156-89f4-fa789940ec0b', '{}', '2026-12-15 11:58:38+00'),
	(145, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '39e8f085-a53a-4ee5-9458-259b1b6ea71d', '{}', '2026-12-15 11:58:38+00'),
	(146, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '385c5861-e5d5-438d-ac3b-2186f209c4ed', '{}', '2026-12-15 11:58:38+00'),
	(147, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '1bec5e78-c405-4f07-8cfd-248169f20d58', '{}', '2026-12-15 11:58:38+00'),
	(148, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'ca2f902c-bbbb-49f0-8afb-bafe4902e445', '{}', '2026-12-15 11:58:38+00'),
	(149, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '16574205-bc37-4f10-a84b-2a1006cf905f', '{}', '2026-12-15 11:58:38+00'),
	(150, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '03a7f253-ddaf-48fe-86ab-4d3fd6a454a3', '{}', '2026-12-15 11:58:38+00'),
	(151, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'fe347d76-78d9-4323-b478-1e06cac2a1ef', '{}', '2026-12-15 11:58:38+00'),
	(152, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '4e910088-2462-4ae6-a1f5-723c07dce9ef', '{}', '2026-12-15 11:58:38+00'),
	(153, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'e18c9131-d58c-4fd6-bc5a-a5ffeb5d27b3', '{}', '2026-12-15 11:58:38+00'),
	(154, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '7b8d12b5-ad0e-4aeb-be06-dbf4291c10c8', '{}', '2026-12-15 11:58:38+00'),
	(156, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', '{}', '2026-12-15 11:58:38+00'),
	(157, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'c96c2a52-0209-4bb2-86ad-4495a4f3867a', '{}', '2026-12-15 11:58:38+00'),
	(158, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '1d893916-a095-4a70-9025-f28101f49fcd', '{}', '2026-12-15 11:58:38+00'),
	(159, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'c7c6e2f4-94d3-4855-ba3c-730b79c791a0', '{}', '2026-12-15 11:58:38+00'),
	(160, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'cf6323dc-21f2-45ff-b24d-560ecd602a15', '{}', '2026-12-15 11:58:38+00'),
	(161, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'a1d8871b-158a-4d7e-8a6e-96c51ad999df', '{}', '2026-12-15 11:58:38+00'),
	(162, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '989a0727-6b5f-4aa3-94fa-35fa27f97832', '{}', '2026-12-15 11:58:38+00'),
	(163, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'b23d5d8b-10ae-4332-8581-82284970b771', '{}', '2026-12-15 11:58:38+00'),
	(164, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '13fed798-2ce7-49f2-a7a1-346669d0427e', '{}', '2026-12-15 11:58:38+00'),
	(165, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'c9af8c74-1046-418a-9e1a-b6e5f28c19c6', '{}', '2026-12-15 11:58:38+00'),
	(166, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'c1dd09da-68a5-4375-8cfd-691233eab421', '{}', '2026-12-15 11:58:38+00'),
	(167, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', '{}', '2026-12-15 11:58:38+00'),
	(168, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '4b7eb3cc-0169-4bbc-8146-4e55c77243fb', '{}', '2026-12-15 11:58:38+00'),
	(169, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'fa401bb2-94cf-4733-a038-de79946910a7', '{}', '2026-12-15 11:58:38+00'),
	(170, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '44b9a785-2570-4bd4-b84d-92654ba0ca04', '{}', '2026-12-15 11:58:38+00'),
	(171, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'd856c380-ec2d-44e1-9400-c6510ebca4b8', '{}', '2026-12-15 11:58:38+00'),
	(172, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '6a446368-8252-4142-a73e-b61f32b50f89', '{}', '2026-12-15 11:58:38+00'),
	(173, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'de2d6e91-423b-4597-904b-0a3ca4196d28', '{}', '2026-12-15 11:58:38+00'),
	(174, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '16b77aff-4403-466c-80f7-575854a6814b', '{}', '2026-12-15 11:58:38+00'),
	(175, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'faa6c7d3-3f42-49c4-8856-b13c3597bfc4', '{}', '2026-12-15 11:58:38+00'),
	(176, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '43003538-7633-4f09-92e2-c2a03ac55465', '{}', '2026-12-15 11:58:38+00'),
	(177, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '12efa087-7dab-4973-a888-e1d92be121e2', '{}', '2026-12-15 11:58:38+00'),
	(178, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', 'e635cf9a-cb4e-4b82-93f6-6ec36e0351cf', '{}', '2026-12-15 11:58:38+00'),
	(179, 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'order.view', '35a45b5d-3073-4928-825f-f5a1037c9843', '{}', '2026-12-15 11:58:38+00');
INSERT INTO public.bookings VALUES
	('b9b589b9-4301-443b-bb4d-da254990d739', '160d4865-bce7-4859-949d-f42dd607a75f', '{3B,4B,4C}', '{}', NULL, 'WFHTDR9T', 'IC1.ubWJuUMBRDu7TdolSZDXOQ.Fg1IZbznSFmUnfQt1genXw.3B-4B-4C.Wcx4scAmEdlX4LXe3bJDFmXZVp4JWUFTFxQiNSAfhLtZIPSHzpyCMXlnzmEZCl9Ue2grnzFp2as9OR2Eq2uVCA', NULL),
	('8176aaa3-a722-44af-a542-5a7ceee35523', '5a632544-f515-45d5-a0c3-0233a17a6962', '{2A}', '{}', NULL, 'JEWWTXWC', 'IC1.gXaqo6ciRK-lQlp87uNVIw.WmMlRPUVRdWgwwIzoXppYg.2A.xqIfvoDSmBljDtkemQh4a-R-womh_nP2WymoVtr3uhwsvc-aupywYDcSaTASJb_hsJB2R_WWpC4ZtKdeKNkVCw', NULL),
	('70ecefde-8ccc-434a-b9bc-b1c18108a338', '5a632544-f515-45d5-a0c3-0233a17a6962', '{2B}', '{}', NULL, '63HDT7CH', 'IC1.cOzv3ozMQ0q5vLHBgQijOA.WmMlRPUVRdWgwwIzoXppYg.2B.AtRMts3hPlwCvzP8lDB8etXv3kdNsPa5VyhUwDNo0CJLqRl0BmRastMMFtlzk4DNwLsLaxoE50VupHk4AdHbDA', NULL),
	('03a7f253-ddaf-48fe-86ab-4d3fd6a454a3', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', '{5A}', '{}', NULL, 'DEYA99PE', 'IC1.A6fyU92vSP6Gq00_1qRUow.fy3G3G-dRQWNcE6BQFaEaA.5A.vheZWXY3Kkw7ewtTLzxhcclzltPtrBCopJF-bJtYBkpnIOP-XSFpFJ73MpL7_Od8QSUgYmeHMMSexDQqhwpnBA', NULL),
	('d288bf77-9a21-459c-b7ab-d5313cf1d8c1', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{9A}', '{}', NULL, NULL, NULL, NULL),
	('ebaaedab-e752-499f-8396-387b7ff8fb07', '5a632544-f515-45d5-a0c3-0233a17a6962', '{3A}', '{}', NULL, 'PHMAYYCF', 'IC1.66rtq-dSSZ-Dljh7f_j7Bw.WmMlRPUVRdWgwwIzoXppYg.3A.7UYqqf-werRL7ljuha2QT5cEH8WqMAreT8Fhvd2bYeEy659Xxbw0snm9fRJeXignKweyHr69OXRreXlnPVePCw', NULL),
	('fe347d76-78d9-4323-b478-1e06cac2a1ef', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', '{5B}', '{}', NULL, NULL, NULL, NULL),
	('bb0d63d6-849e-464b-9b50-5f91e78a3a6b', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{3A,3B,4A}', '{"3A": {"name": "Voyageuse Témoin", "idSealed": "YsgRQLaAwY/drL92eA+mldGvVHBl4vifKL2toaKZFliJBbu9f/c="}, "3B": {"name": "راكب ثان", "idSealed": "/De90P3+E8H8cNo/7+uHQ10Dqrs1+1qL4Iay/kkl5mchndFW"}, "4A": {"name": "Enfant Témoin"}}', '{"lat": 18.1, "lng": -15.95, "note": "Portail bleu"}', '4MNAEAEK', 'IC1.uw1j1oSeRkubUF-R54o6aw.as9BKeIOT_-cZZU7AlnYXQ.3A-3B-4A.57mc_rqYfU3Pc_Uak9vEWPAzmoQArVOuDu9WkzQJEA7TTarltK-3lWe1lHDKcDB17L-wbgYBvpr3l2etw1YBCA', NULL),
	('432cf40f-2ef5-4ddd-97b6-784155549736', '958b6458-2c36-4624-9b9d-ac2996fc7520', '{2A}', '{}', NULL, '4CA6HDY7', 'IC1.Qyz0Dy71Td2XtnhBVVSXNg.lYtkWCw2RiSbnawplvx1IA.2A.ezWnairJz1xTdcE-aG-xgwHouygCANFMgmPjIdu8UIfyDzHlUpjtUzWknPeI2-ERPW2uGoMNgQwsxCShRqCQBA', NULL),
	('2fb2c446-04e8-4617-be23-a776d49bf1ac', 'c3196e72-67f2-4ae5-894e-c563337fda7b', '{2A,2B}', '{}', NULL, 'K9AWYHAN', 'IC1.L7LERgToRhe-I6d21JvxrA.wxlucmfySuWJTsVjM3_aew.2A-2B.eK4YvRNl953bk_KjjH4W8hHv2UkmdkIe1f39Na7NcONFYnhRetpOgFPtnYULZR8HZ20BIIPzOvRDis0AqjwsBg', NULL),
	('15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', 'c3196e72-67f2-4ae5-894e-c563337fda7b', '{3A,3B,3C}', '{}', NULL, 'DJNM9HCW', 'IC1.Fba4WsExTDKhpKK7bPskSQ.wxlucmfySuWJTsVjM3_aew.3A-3B-3C.cDowbEWxOGXizofPKucJTpsuT9t44MEOMram6ylF44kyYJ4n7MZFNuy_yh3xjShJ5KDUhSTrEIcMB5k9Lw6FCA', NULL),
	('2d3c9d62-a0b9-46be-a4c9-98b457ed716e', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{5A,5B}', '{}', NULL, '7ADC3EK9', 'IC1.LTydYqC5Rr6kyZi0V-1xbg.as9BKeIOT_-cZZU7AlnYXQ.5A-5B.qrIWuoHxafOwpI57v_HBUWBch77UewjWdlttUS6h2LEebalzSgxmvHG9To8wb2qCu_9fBB0AereyLTLrTXgTCA', NULL),
	('8984e362-3203-48b9-945e-5146128e2b98', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{6A}', '{}', NULL, 'MTYTDMHH', 'IC1.iYTjYjIDSLmUXlFGEo4rmA.as9BKeIOT_-cZZU7AlnYXQ.6A.dompHHu47S1WGHnZtFftP5LszGoWwkgCYawhqEfVLXPA7BHalzUHcuO62bNihwhdne3iRM66ZUfd3jViLOyTBg', NULL),
	('e53da02a-2898-4156-89f4-fa789940ec0b', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{6A}', '{}', NULL, 'T76MNEJH', 'IC1.5T2gKiiYQVaJ9Pp4mUDsCw.as9BKeIOT_-cZZU7AlnYXQ.6A.frJwfFLF9QLVIgtpWwoGAQtGlB2AX1PGb-TQNR1LJ8xWJ8BYSmLj0CI3mNMmuyeSccoU1obTPkgdqFSWctPNAg', NULL),
	('39e8f085-a53a-4ee5-9458-259b1b6ea71d', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', '{2A}', '{}', NULL, 'PYTXFWWH', 'IC1.OejwhaU6TuWUWCWbG26nHQ.fy3G3G-dRQWNcE6BQFaEaA.2A.bY5nSCagxkQPhkcZdM4eyu5KfHFTcU0n58aqj2dPF8PwMGUhadMHIzzYo1bGOBBVBV-Qn3gBPbFRIz1_Ya2eDQ', NULL),
	('385c5861-e5d5-438d-ac3b-2186f209c4ed', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', '{3A,3B}', '{}', NULL, 'AWEP674W', 'IC1.OFxYYeXVQ42sOyGG8gnE7Q.fy3G3G-dRQWNcE6BQFaEaA.3A-3B.HbGIoqOhDL3bm8E2-3BbsPHKEAQCiUs-K0zF3UbTZMiBZz5HddwMrXM-i7bGAl1fcZt9ndLyLyXjOhdcoe3KAg', NULL),
	('1bec5e78-c405-4f07-8cfd-248169f20d58', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', '{4A}', '{}', NULL, NULL, NULL, NULL),
	('ca2f902c-bbbb-49f0-8afb-bafe4902e445', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{7A}', '{}', NULL, 'RC67FWEX', 'IC1.yi-QLLu7SfCK-7r-SQLkRQ.as9BKeIOT_-cZZU7AlnYXQ.7A.k8h_EP1mbgKauLoxT60pUbYrEdib0RGSF8FeHCGr63KsLiusKJr8AAgyvQm9_1vz6dzfrdE_RC3zH_g9ogdyAg', NULL),
	('16574205-bc37-4f10-a84b-2a1006cf905f', '958b6458-2c36-4624-9b9d-ac2996fc7520', '{4A,4B}', '{}', NULL, '64Y6R47C', 'IC1.FldCBbw3TxCoSyoQBs-QXw.lYtkWCw2RiSbnawplvx1IA.4A-4B.038kujkBlavloDVmB59RRtTWc_u5_v-Tv89ZZbkzAntbMy5BFg05z3X37xDYI3W39_96OTSeIoplvD1hXPkuCw', NULL),
	('7b8d12b5-ad0e-4aeb-be06-dbf4291c10c8', '958b6458-2c36-4624-9b9d-ac2996fc7520', '{5A}', '{}', NULL, NULL, NULL, NULL),
	('667a81dd-6a5f-4868-afbf-58ef79123a83', 'eafac2ad-5c76-423c-bc30-7269d4051adc', '{2A,2B,2C}', '{}', NULL, 'T6ERJCY3', 'IC1.ZnqB3WpfSGivv1jveRI6gw.6vrCrVx2Qjy8MHJp1AUa3A.2A-2B-2C.hM68JEU3TSZygIMvWYbP7dWYaXK6dDJqcMf06aPMYdJhXvj6ZFIBEYwreOZeAWg_vq8PfrD6oXcMkJRCHmnjBA', NULL),
	('0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', 'eafac2ad-5c76-423c-bc30-7269d4051adc', '{3A}', '{}', NULL, '3REYNWPJ', 'IC1.CwqrI0RnQY27Lz3XwbMNyQ.6vrCrVx2Qjy8MHJp1AUa3A.3A.PMoBUoYFu4QdtzofX6UOtaANSrPHDsRiszMAM3fl7hhaG63elU8ktDEjPdzkgduoolWFzYPTLDe6LUWha2pYDQ', NULL),
	('c96c2a52-0209-4bb2-86ad-4495a4f3867a', 'fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', '{2A}', '{}', NULL, 'KYWNMMYW', 'IC1.yWwqUgIJS7KGrUSVpPOGeg.--ez6OsOTXKE3tu73PY9XA.2A.OpauOb_LlT-10mDQSleMCRb9hlAcb65PsfTePCf4zrtGKHmmCQEVpOYRY5DdgacrjGNb_Kc-T7ELltlhCbQ-BA', NULL),
	('c7c6e2f4-94d3-4855-ba3c-730b79c791a0', '6b492a5b-c15c-4b79-86cf-9b8890e40e02', '{2A,2B}', '{}', NULL, '9TMWEK9H', 'IC1.x8bi9JTTSFW6PHMLeceRoA.a0kqW8FcS3mGz5uIkOQOAg.2A-2B.GqhkFeQR_-hyoVSho3e1CU5HnCFba_c9K6akbuHbJoTBFDwErymqGTNBJ19bEAnkYxeSLz-JVYh8Yrr5qwuDBg', NULL),
	('cf6323dc-21f2-45ff-b24d-560ecd602a15', '94be6bbd-b95b-461f-b5c5-988321c95bd4', '{3A}', '{}', NULL, 'YNKNAPR9', 'IC1.z2Mj3CHyRf-yTVYOzWAqFQ.lL5rvblbRh-1xZiDIclb1A.3A.y4cM1FGRbiwUL7XhLgOmGMFbGMVkCsjzIfQ7BZ-ShiZM3ZzYgXgoXkGPgQCHWaZEYQznBn0Qdpn2bEXrYfwTAA', NULL),
	('a1d8871b-158a-4d7e-8a6e-96c51ad999df', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{8A,8B}', '{"8A": {"name": "Client Guichet"}}', NULL, '4CRAXMMM', 'IC1.odiHGxWKTX6KbpbFGtmZ3w.as9BKeIOT_-cZZU7AlnYXQ.8A-8B.PBNQ_OLl3RfaQKCe6tnwy8qj6kD3DYLaAdGX5GuBXKsu7W-6i3IkiEjW4b7D_dmYuqZOdCVpNwiixu6XPA4kDA', NULL),
	('4e910088-2462-4ae6-a1f5-723c07dce9ef', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{8A}', '{}', NULL, NULL, NULL, NULL),
	('e18c9131-d58c-4fd6-bc5a-a5ffeb5d27b3', 'c3196e72-67f2-4ae5-894e-c563337fda7b', '{5A}', '{}', NULL, 'YKDWTCND', 'IC1.4YyRMdWMT9a8WqX_610nsw.wxlucmfySuWJTsVjM3_aew.5A.VUQAGKSvEyQIzHHR_NGt1jqi8Tdrrkwe4ZF4wfHJ9Wck81DjbLQ1TZOMHuYbvFPxqaAE0BmInMjPBYcXrjfACQ', NULL),
	('989a0727-6b5f-4aa3-94fa-35fa27f97832', 'c3196e72-67f2-4ae5-894e-c563337fda7b', '{6A,6B,6C}', '{"6A": {"name": "Client Guichet"}}', NULL, 'NFYXYFYJ', 'IC1.mJoHJ2tfSqOU-jX6J_l4Mg.wxlucmfySuWJTsVjM3_aew.6A-6B-6C.Fl58caAHLaGqj3eGsfO4JujAQkhz8zkfvUPeH6hcHYI1kFB4BY7PDIPlYWy-qM3sjXb7y2IPHotbok-NpQhcBg', NULL),
	('b23d5d8b-10ae-4332-8581-82284970b771', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{9B}', '{"9B": {"name": "Client Guichet"}}', NULL, 'RH7YWDKA', 'IC1.sj1dixCuQzKFgYIoSXC3cQ.as9BKeIOT_-cZZU7AlnYXQ.9B.MsyFZ9BV9f1wh6GakLtUIFnbFnjAEbRWpImrtKKzBudiWHz0SnK4t1tzexcx9OxkFgpnEMCF8NWxYt9hUS3hDw', NULL),
	('1d893916-a095-4a70-9025-f28101f49fcd', '94be6bbd-b95b-461f-b5c5-988321c95bd4', '{2A}', '{}', NULL, '3PPPD997', 'IC1.HYk5FqCVSnCQJfKBAfSfzQ.lL5rvblbRh-1xZiDIclb1A.2A.82qDDZX3YyB5W2xCvxKyunrtZUm3Sq9W0LqxGSfP76UKzURQvdVekZw1eeDUyyIsgETd3DWKy_5fD2NCN0sCAA', '2026-12-21 08:00:00+00'),
	('13fed798-2ce7-49f2-a7a1-346669d0427e', '6b492a5b-c15c-4b79-86cf-9b8890e40e02', '{3A}', '{"3A": {"name": "Client Guichet"}}', NULL, 'DNNJMHEJ', 'IC1.E_7XmCznSfKnoTRmadBCfg.a0kqW8FcS3mGz5uIkOQOAg.3A.KY8iDVwT2N4tPRpKLPS5CtQd6vw6WhBq2dKkYwaMvu82Ml5i9clgheyeEvx7ZgqBXLH3pV-bJO6AQwCZVadJCg', NULL),
	('c9af8c74-1046-418a-9e1a-b6e5f28c19c6', '6b492a5b-c15c-4b79-86cf-9b8890e40e02', '{4A}', '{"4A": {"name": "Client Guichet"}}', NULL, 'KPTEAFYT', 'IC1.ya-MdBBGQYqeGrbl8owZxg.a0kqW8FcS3mGz5uIkOQOAg.4A.alhoJJH8AhAD6027kKo4KFkhQ07T7LA_bf_CRO6DUV5aZjngqs5z1DqUjHfYbxWxl6QwwTWKm8eIVc5Hxaf0AA', NULL),
	('c1dd09da-68a5-4375-8cfd-691233eab421', 'fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', '{4A}', '{"4A": {"name": "Client Guichet"}}', NULL, 'W4KE6P6F', 'IC1.wd0J2milQ3WM_WkSM-q0IQ.--ez6OsOTXKE3tu73PY9XA.4A.30Y9cSIhSzuLbH7wDFnjRrtIYvpDgM1YTxoAUIviL0nk_QxWRfR7AtgkgWe8pqx_7hlZl-J88pn8AyXCtZNCDA', NULL),
	('d856c380-ec2d-44e1-9400-c6510ebca4b8', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{9A}', '{}', NULL, NULL, NULL, NULL),
	('6a446368-8252-4142-a73e-b61f32b50f89', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{9B}', '{}', NULL, NULL, NULL, NULL),
	('faa6c7d3-3f42-49c4-8856-b13c3597bfc4', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{2A,2B}', '{"2A": {"name": "Cousin Témoin", "idSealed": "E2tjvQIU0rvJT193jrE7cYBLKJEYziADLhmSU5DCrDUO9ol9fxg="}}', NULL, NULL, NULL, NULL),
	('43003538-7633-4f09-92e2-c2a03ac55465', 'c3196e72-67f2-4ae5-894e-c563337fda7b', '{4A,4B}', '{}', NULL, NULL, NULL, NULL),
	('12efa087-7dab-4973-a888-e1d92be121e2', '6acf4129-e20e-4fff-9c65-953b0259d85d', '{7B}', '{}', NULL, NULL, NULL, NULL),
	('e635cf9a-cb4e-4b82-93f6-6ec36e0351cf', 'c3196e72-67f2-4ae5-894e-c563337fda7b', '{5B}', '{}', NULL, NULL, NULL, NULL),
	('35a45b5d-3073-4928-825f-f5a1037c9843', '958b6458-2c36-4624-9b9d-ac2996fc7520', '{6A}', '{}', NULL, NULL, NULL, NULL);
INSERT INTO public.catalogue_revisions VALUES
	('nouadhibou', '49be2d87-8da3-4930-94c3-70f9b10b13de'),
	('nouakchott', '1d9c5217-9d74-478c-9199-adc6c074f86f');
INSERT INTO public.counter_sales VALUES
	('a1d8871b-158a-4d7e-8a6e-96c51ad999df', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'Client Guichet', '+22246100001', 'fr', NULL),
	('989a0727-6b5f-4aa3-94fa-35fa27f97832', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'Client Guichet', NULL, 'fr', NULL),
	('b23d5d8b-10ae-4332-8581-82284970b771', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'Client Guichet', NULL, 'fr', '2026-12-15 09:02:53+00'),
	('13fed798-2ce7-49f2-a7a1-346669d0427e', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'Client Guichet', '+22246100077', 'fr', NULL),
	('c1dd09da-68a5-4375-8cfd-691233eab421', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'Client Guichet', NULL, 'fr', NULL),
	('c9af8c74-1046-418a-9e1a-b6e5f28c19c6', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'Client Guichet', NULL, 'fr', '2026-12-15 11:58:18+00');
INSERT INTO public.departure_reminders VALUES
	('8176aaa3-a722-44af-a542-5a7ceee35523', '2026-12-14 09:00:00+00'),
	('70ecefde-8ccc-434a-b9bc-b1c18108a338', '2026-12-14 09:00:00+00'),
	('ebaaedab-e752-499f-8396-387b7ff8fb07', '2026-12-14 09:00:00+00'),
	('c96c2a52-0209-4bb2-86ad-4495a4f3867a', '2026-12-15 11:00:00+00'),
	('667a81dd-6a5f-4868-afbf-58ef79123a83', '2026-12-15 12:45:00+00'),
	('0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', '2026-12-15 12:45:00+00');
INSERT INTO public.idempotency_keys VALUES
	('5b94fdd5-3754-4120-b75b-fb87a1720eb2', '9b519c0b-a94b-4dac-bb13-371f2814735b', 'jNcHUiqLoJsp7rcbJVlcoXpO1-FLORGQree3eug_xa8', 'f954e82b-028e-4b7b-bb42-62461a909403', '2026-12-15 08:50:13+00'),
	('f46e0b5f-bf95-4b26-83ab-d52cee674cde', '1127d2eb-b3ae-42bc-b178-d05942613b98', '4BsWlYoGOh6kb5BXcVyj7dCtwdxaGPlZFSMVt0P4LlU', '95e48ac9-af1a-40f1-b755-2a181709989f', '2026-12-15 08:50:28+00'),
	('8c64b270-8312-417b-8d81-e771e42fd394', 'c6b0ba93-0bfa-4312-92aa-f404b9e5b2e2', 'Q2PLT2GF7B6ls-QHTTke4DpsWw5SBMHOVrwZw__kf6M', 'a1d8871b-158a-4d7e-8a6e-96c51ad999df', '2026-12-15 09:02:47+00'),
	('5b94fdd5-3754-4120-b75b-fb87a1720eb2', '12b88861-aa23-426d-8c95-ece9796b07aa', 'dxQWTQ0FaViOBfedo05W77WlZgHpE1p8OXSBXtm2Hxg', 'bda5b854-0930-4c33-b071-e0bc53c52c7f', '2026-12-15 09:03:14+00'),
	('5b94fdd5-3754-4120-b75b-fb87a1720eb2', '659ee1a0-89ae-47ad-a4dc-f7619f4ba8b9', '7mMw4wCkvCKOcjKJ3Q0NMLFE2-50RXYGftSGf5PT_yA', '03b58540-77b7-4905-8706-911b58a31c01', '2026-12-15 09:03:15+00'),
	('f46e0b5f-bf95-4b26-83ab-d52cee674cde', '05df7a4c-a97f-49a3-87ee-08c4f40c4361', 'btizWb1exMkI3LV_VUkkR0axSZdlXl8UcM2FX7tR2mo', 'fbf72f3d-241d-4b92-9165-379fa3da38bb', '2026-12-15 09:03:16+00'),
	('f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'd48e54ce-2ee8-4623-8142-16fd307c810a', 'r-o-_gVbR5T5sxHzoUdYCdfqzluYravbYr6S46s_vUc', '65d20b9f-4d2f-44be-b8f0-86a481dee65d', '2026-12-15 09:03:20+00'),
	('b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '29e0a67b-9418-463f-a003-1e84970f3b7d', '04rxB215QQI06H1dYWCEaEFrdIvjU4CCsmeim9V47dM', '16b77aff-4403-466c-80f7-575854a6814b', '2026-12-15 11:58:21+00'),
	('d4eb5c30-61fd-4337-8036-d3646103c941', '72573791-d403-42e9-bbd8-b408a0d35d6b', 'HZsO6Bl_TeRQBFCHLkBGSAr9Lg3bZVi_k9TROpwQ6Xg', '1bbd5b3b-5c35-4923-8d4c-bf48049e69bc', '2026-12-15 11:58:29+00');
INSERT INTO public.installation VALUES
	('mode', 'production'),
	('data_key_fingerprint', 'v7q0G4vX-WQ-ZHRdktRl1G8GpTFMcqaUS8jOdKqGeJE'),
	('ticket_key_fingerprint', '7UkoxijRwsbq6QM4kFmVYSlZJzpcY_k2NsFGFKyHN9E');
INSERT INTO public.journey_links VALUES
	('bb0d63d6-849e-464b-9b50-5f91e78a3a6b', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', '79873394-ac6b-412a-bed8-03eeeb167321'),
	('432cf40f-2ef5-4ddd-97b6-784155549736', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', NULL),
	('83f461f2-dfcf-49da-9f10-bfcf94d45f87', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', NULL);
INSERT INTO public.loyalty_entries VALUES
	('cba2adfc-40b3-4e17-bbd6-f6f9d863df91', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '6a47bc63-8328-49ba-9103-edb2e895ec07', 40, 'earned', '2026-12-14 06:00:49+00'),
	('3e38b0b8-6122-4d9f-b036-3bb0979ccaca', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'a98155ef-687b-40ce-bcad-e52918cced1f', 37, 'earned', '2026-12-14 06:00:53+00'),
	('149e06fc-5726-445b-80ab-c918c3a62cc2', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '971419bc-cb34-4cc2-b02f-51b29e31b431', 30, 'earned', '2026-12-14 06:00:56+00'),
	('9e6c8f1b-f05a-42ed-9c26-5ad8ba457ed6', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '8176aaa3-a722-44af-a542-5a7ceee35523', 5, 'earned', '2026-12-14 06:01:02+00'),
	('775eb2d5-265c-4791-80d8-db2c3162f55e', 'd4eb5c30-61fd-4337-8036-d3646103c941', '70ecefde-8ccc-434a-b9bc-b1c18108a338', 5, 'earned', '2026-12-14 06:01:05+00'),
	('b79a10a7-d275-4906-9d8a-1d23c8738356', '90b6fe11-3158-4327-b1c8-1eec103f0e14', 'ebaaedab-e752-499f-8396-387b7ff8fb07', 5, 'earned', '2026-12-14 06:01:08+00'),
	('ca46b9c6-083e-4f62-9d24-997ba6a468dc', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL, 295, 'granted', '2026-12-15 08:50:10+00'),
	('d54a4548-d7d2-4140-b53c-ff29bf2d8c99', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', -300, 'spent', '2026-12-15 08:50:12+00'),
	('5ace6c09-93b5-463c-afdb-0bd4ab696c7c', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', 14, 'earned', '2026-12-15 08:50:13+00'),
	('4f9bd639-a9d2-4687-948e-af8c9d0e8620', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '432cf40f-2ef5-4ddd-97b6-784155549736', 5, 'earned', '2026-12-15 08:50:16+00'),
	('dd547d22-be89-4d7c-85b5-9d32850b9428', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '83f461f2-dfcf-49da-9f10-bfcf94d45f87', 60, 'earned', '2026-12-15 08:50:18+00'),
	('e675b85e-656f-437d-b1f3-d972fdd609df', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '2fb2c446-04e8-4617-be23-a776d49bf1ac', 16, 'earned', '2026-12-15 08:50:21+00'),
	('4652df65-33c3-4754-a73e-0b103154bc1e', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', -106, 'spent', '2026-12-15 08:50:23+00'),
	('e0e36bff-6455-426f-8dc1-58c39f0a49bc', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', 24, 'earned', '2026-12-15 08:50:24+00'),
	('2964826b-e5c2-4a3e-9471-ecfecec35096', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '2d3c9d62-a0b9-46be-a4c9-98b457ed716e', -94, 'spent', '2026-12-15 08:50:26+00'),
	('293db24e-02dd-4280-8af4-f78a0ac94cb2', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '2d3c9d62-a0b9-46be-a4c9-98b457ed716e', 9, 'earned', '2026-12-15 08:50:27+00'),
	('580a0b04-f5b1-4bd2-a20d-1f5815ecf187', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '2d3c9d62-a0b9-46be-a4c9-98b457ed716e', -3, 'taken_back', '2026-12-15 08:50:28+00'),
	('8d09e090-f4b3-4a51-81e5-244ea112003b', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '8984e362-3203-48b9-945e-5146128e2b98', -6, 'spent', '2026-12-15 08:50:32+00'),
	('31a96cfc-6eef-4baf-97b9-49cc361b55f0', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '8984e362-3203-48b9-945e-5146128e2b98', 4, 'earned', '2026-12-15 08:50:33+00'),
	('a794a720-d7cd-420e-9101-c41dc631f9ba', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '8984e362-3203-48b9-945e-5146128e2b98', -4, 'taken_back', '2026-12-15 08:50:34+00'),
	('c16be1f4-840e-4d3b-80ee-354348e32dc8', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '8984e362-3203-48b9-945e-5146128e2b98', 6, 'returned', '2026-12-15 08:50:34+00'),
	('43778d3e-fd39-4cf6-b2a8-26671760344c', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'e53da02a-2898-4156-89f4-fa789940ec0b', 5, 'earned', '2026-12-15 08:50:39+00'),
	('e16fe830-4d38-4783-aea9-a9bff9bcb1a2', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'e53da02a-2898-4156-89f4-fa789940ec0b', -5, 'taken_back', '2026-12-15 08:50:40+00'),
	('8227afee-6b17-4f83-9565-c56f790f13e9', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '39e8f085-a53a-4ee5-9458-259b1b6ea71d', -6, 'spent', '2026-12-15 08:50:42+00'),
	('c0c9f764-b44d-4e9f-8fb3-373307f0c923', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '39e8f085-a53a-4ee5-9458-259b1b6ea71d', 4, 'earned', '2026-12-15 08:50:43+00'),
	('c5147a9b-fd86-45df-b5c7-a20243a06999', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '385c5861-e5d5-438d-ac3b-2186f209c4ed', 10, 'earned', '2026-12-15 08:50:47+00'),
	('314d3c69-dcf9-4bcb-a75d-72b59f68e25f', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'ca2f902c-bbbb-49f0-8afb-bafe4902e445', 5, 'earned', '2026-12-15 08:50:55+00'),
	('6e271d29-851c-4c57-92fe-8e84a5afb69d', 'd4eb5c30-61fd-4337-8036-d3646103c941', '16574205-bc37-4f10-a84b-2a1006cf905f', 10, 'earned', '2026-12-15 08:51:02+00'),
	('fcb3942b-e726-45a4-80bb-99becabfd10c', 'd4eb5c30-61fd-4337-8036-d3646103c941', '03a7f253-ddaf-48fe-86ab-4d3fd6a454a3', 5, 'earned', '2026-12-15 08:51:06+00'),
	('758ea9ac-ae83-4cf5-9576-1ade057c8945', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '667a81dd-6a5f-4868-afbf-58ef79123a83', 15, 'earned', '2026-12-15 08:51:22+00'),
	('080df1ed-dbcc-41d4-8364-ecb302e8f01a', 'd4eb5c30-61fd-4337-8036-d3646103c941', '0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', 5, 'earned', '2026-12-15 08:51:25+00'),
	('b12300da-e80b-4527-b0a0-cd804313f034', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'c96c2a52-0209-4bb2-86ad-4495a4f3867a', 5, 'earned', '2026-12-15 08:51:28+00'),
	('2b58bb68-c137-48f5-9114-90efdeb5a460', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '1d893916-a095-4a70-9025-f28101f49fcd', 5, 'earned', '2026-12-15 08:51:31+00'),
	('7375ecbe-78c7-430f-a088-ea07a4f14a6a', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'c7c6e2f4-94d3-4855-ba3c-730b79c791a0', 10, 'earned', '2026-12-15 08:51:34+00'),
	('f47fa73c-87b4-4d3e-b0a9-f6ab24254117', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'cf6323dc-21f2-45ff-b24d-560ecd602a15', 5, 'earned', '2026-12-15 08:51:37+00'),
	('a1c93e09-af2d-43c1-88be-6db37002e685', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'cf6323dc-21f2-45ff-b24d-560ecd602a15', -2, 'taken_back', '2026-12-15 08:51:38+00'),
	('ce1be694-a94c-4625-b27e-6e1dfe2c505f', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'e18c9131-d58c-4fd6-bc5a-a5ffeb5d27b3', 8, 'earned', '2026-12-15 09:02:48+00'),
	('9e31dcb1-13aa-432d-8f40-af78946352b3', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', -24, 'spent', '2026-12-15 09:02:57+00'),
	('77c754bf-ab14-4fbc-9868-42321b8e328a', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', 79, 'earned', '2026-12-15 09:02:59+00'),
	('f680afc1-41b4-43f4-8668-5567a474eca8', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'fa401bb2-94cf-4733-a038-de79946910a7', 30, 'earned', '2026-12-15 09:03:05+00'),
	('bd9299d2-86da-4e66-b7f3-dea0cbbf54c7', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'fa401bb2-94cf-4733-a038-de79946910a7', -30, 'taken_back', '2026-12-15 09:03:06+00'),
	('fa591190-30fa-4d5f-96f8-34ec9db514be', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '44b9a785-2570-4bd4-b84d-92654ba0ca04', 30, 'earned', '2026-12-15 09:03:11+00'),
	('44552109-ca03-47eb-91db-8c69191d0db1', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '44b9a785-2570-4bd4-b84d-92654ba0ca04', -30, 'taken_back', '2026-12-15 09:03:12+00'),
	('75558fde-b9ea-4703-8f22-eb79f543dd85', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd856c380-ec2d-44e1-9400-c6510ebca4b8', -40, 'spent', '2026-12-15 11:45:10+00'),
	('4bbc33cc-da50-4c50-9be4-1faa1fad207e', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd856c380-ec2d-44e1-9400-c6510ebca4b8', 40, 'spent', '2026-12-15 11:58:08+00'),
	('b2c423d3-4c85-4f3d-b93a-89d2b728fc4f', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'c7c6e2f4-94d3-4855-ba3c-730b79c791a0', -10, 'taken_back', '2026-12-15 11:58:17+00'),
	('1b178603-921f-42e3-8789-7cb6a5b66f88', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'faa6c7d3-3f42-49c4-8856-b13c3597bfc4', -40, 'spent', '2026-12-15 11:58:24+00');
INSERT INTO public.migrations VALUES
	(1, '0001_accounts', '2027-01-07 06:00:44.494252'),
	(2, '0002_trips', '2027-01-07 06:00:44.494252'),
	(3, '0003_orders', '2027-01-07 06:00:44.494252'),
	(4, '0004_bookings', '2027-01-07 06:00:44.494252'),
	(5, '0005_notifications_and_reviews', '2027-01-07 06:00:44.494252'),
	(6, '0006_vehicles', '2027-01-07 06:00:44.494252'),
	(7, '0007_rentals', '2027-01-07 06:00:44.494252'),
	(8, '0008_carrier_operations', '2027-01-07 06:00:44.494252'),
	(9, '0009_support', '2027-01-07 06:00:44.494252'),
	(10, '0010_journeys', '2027-01-07 06:00:44.494252');
INSERT INTO public.notifications VALUES
	('5bfcf721-e26f-4d30-829b-bc2e33252435', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": "2026-12-14T08:00:47.000Z"}', '{"id": "6a47bc63-8328-49ba-9103-edb2e895ec07", "screen": "agency_rental"}', '2026-12-14 06:00:47+00', NULL),
	('1eab35a8-b246-4fb9-8ab7-a5651968e2c9', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_accepted', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": "2026-12-14T08:00:48.000Z"}', '{"id": "6a47bc63-8328-49ba-9103-edb2e895ec07", "screen": "rental"}', '2026-12-14 06:00:48+00', NULL),
	('449296e7-822a-471e-898a-94fcdbf82b68', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_confirmed', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": null}', '{"id": "6a47bc63-8328-49ba-9103-edb2e895ec07", "screen": "rental"}', '2026-12-14 06:00:49+00', NULL),
	('79fbc958-314d-4535-8098-d742e9d36117', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_paid', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": null}', '{"id": "6a47bc63-8328-49ba-9103-edb2e895ec07", "screen": "agency_rental"}', '2026-12-14 06:00:49+00', NULL),
	('599230b4-1d3b-4ca3-bff4-7800565b1aa0', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_driver_named', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": null}', '{"id": "6a47bc63-8328-49ba-9103-edb2e895ec07", "screen": "rental"}', '2026-12-14 06:00:50+00', NULL),
	('f6ece6d7-db4b-41f9-ac6e-ff64b3042f1b', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Corolla", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": "2026-12-14T08:00:51.000Z"}', '{"id": "a98155ef-687b-40ce-bcad-e52918cced1f", "screen": "agency_rental"}', '2026-12-14 06:00:51+00', NULL),
	('48450c2e-6f6b-479b-b2e6-8232a8db21a1', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_accepted', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Corolla", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": "2026-12-14T08:00:52.000Z"}', '{"id": "a98155ef-687b-40ce-bcad-e52918cced1f", "screen": "rental"}', '2026-12-14 06:00:52+00', NULL),
	('e01d1e44-d9fb-4fd6-8de7-3a18e8a77d42', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_confirmed', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Corolla", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": null}', '{"id": "a98155ef-687b-40ce-bcad-e52918cced1f", "screen": "rental"}', '2026-12-14 06:00:53+00', NULL),
	('578fed80-a3bd-47ae-b659-0f5fef073d11', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_paid', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Corolla", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": null}', '{"id": "a98155ef-687b-40ce-bcad-e52918cced1f", "screen": "agency_rental"}', '2026-12-14 06:00:53+00', NULL),
	('8d194380-cee3-4d05-97fe-bbc0503ed8af', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota HiAce", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": "2026-12-14T08:00:54.000Z"}', '{"id": "971419bc-cb34-4cc2-b02f-51b29e31b431", "screen": "agency_rental"}', '2026-12-14 06:00:54+00', NULL),
	('f38e2374-587c-4313-9c65-8d32a389aa46', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_accepted', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota HiAce", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": "2026-12-14T08:00:55.000Z"}', '{"id": "971419bc-cb34-4cc2-b02f-51b29e31b431", "screen": "rental"}', '2026-12-14 06:00:55+00', NULL),
	('bcf5f72b-764e-48f9-95f6-d4046126649d', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_confirmed', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota HiAce", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": null}', '{"id": "971419bc-cb34-4cc2-b02f-51b29e31b431", "screen": "rental"}', '2026-12-14 06:00:56+00', NULL),
	('df753f3b-3372-4982-b9b2-bf95b798e331', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_paid', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota HiAce", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": null}', '{"id": "971419bc-cb34-4cc2-b02f-51b29e31b431", "screen": "agency_rental"}', '2026-12-14 06:00:56+00', NULL),
	('4cd4b5f7-4ad9-44db-900c-091a97c32168', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-18T09:00:00.000Z", "expiresAt": "2026-12-14T08:00:57.000Z"}', '{"id": "0540a00b-cf04-452f-a39d-23f7c60fd618", "screen": "agency_rental"}', '2026-12-14 06:00:57+00', NULL),
	('6b0b9f78-f221-41e3-a2e6-ddb12c3cd01f', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-20T09:00:00.000Z", "expiresAt": "2026-12-14T08:00:58.000Z"}', '{"id": "017375ed-f159-4f6a-954f-9865d67a5aad", "screen": "agency_rental"}', '2026-12-14 06:00:58+00', NULL),
	('e67fb80d-055f-43c8-be5b-5d975b35b407', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_accepted', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-20T09:00:00.000Z", "expiresAt": "2026-12-14T08:00:59.000Z"}', '{"id": "017375ed-f159-4f6a-954f-9865d67a5aad", "screen": "rental"}', '2026-12-14 06:00:59+00', NULL),
	('f38cf409-7d50-4d34-bfe4-8348648d759c', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "JEWWTXWC", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '{"id": "8176aaa3-a722-44af-a542-5a7ceee35523", "screen": "booking"}', '2026-12-14 06:01:02+00', NULL),
	('81bc8376-437e-45b8-b4a7-8775aba35cfc', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_unanswered', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-18T09:00:00.000Z", "expiresAt": null}', '{"id": "0540a00b-cf04-452f-a39d-23f7c60fd618", "screen": "rental"}', '2026-12-14 08:30:09+00', NULL),
	('f0d21867-f92a-45ea-b5e9-ef1279707ce9', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_unpaid', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-20T09:00:00.000Z", "expiresAt": null}', '{"id": "017375ed-f159-4f6a-954f-9865d67a5aad", "screen": "rental"}', '2026-12-14 08:30:09+00', NULL),
	('3c19e553-6636-4773-a89a-760cfcfd23cd', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'departure_reminder', '{"subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '{"id": "8176aaa3-a722-44af-a542-5a7ceee35523", "screen": "booking"}', '2026-12-14 08:30:09+00', NULL),
	('b95acd9e-cfdb-4fbf-93cf-af8847cc5b0a', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'booking_confirmed', '{"code": "63HDT7CH", "subject": {"kind": "booking", "seats": ["2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '{"id": "70ecefde-8ccc-434a-b9bc-b1c18108a338", "screen": "booking"}', '2026-12-14 06:01:05+00', '2026-12-15 11:58:38+00'),
	('84e2c421-be4b-40fb-866d-3743c919bf89', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_returned', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z", "expiresAt": null}', '{"id": "6a47bc63-8328-49ba-9103-edb2e895ec07", "screen": "rental"}', '2026-12-15 08:50:09+00', NULL),
	('986cc1fa-6a51-42a8-afbe-e6df3353bc64', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "4MNAEAEK", "subject": {"kind": "booking", "seats": ["3A", "3B", "4A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '{"id": "bb0d63d6-849e-464b-9b50-5f91e78a3a6b", "screen": "booking"}', '2026-12-15 08:50:13+00', NULL),
	('4883442e-49f0-44b1-a019-38846774fc01', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "4CA6HDY7", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}, "startsAt": "2026-12-26T08:00:00.000Z"}', '{"id": "432cf40f-2ef5-4ddd-97b6-784155549736", "screen": "booking"}', '2026-12-15 08:50:16+00', NULL),
	('4102bf43-6da2-46d9-8801-8d892cdf9658', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'rental', 'rental_confirmed', '{"subject": {"city": "nouadhibou", "kind": "rental", "vehicle": "Toyota Prado", "provider": "Location Témoin"}, "startsAt": "2026-12-19T15:00:00.000Z", "expiresAt": null}', '{"id": "83f461f2-dfcf-49da-9f10-bfcf94d45f87", "screen": "rental"}', '2026-12-15 08:50:18+00', NULL),
	('2a09f02b-762a-47b0-b454-cc5532292fe6', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_paid', '{"subject": {"city": "nouadhibou", "kind": "rental", "vehicle": "Toyota Prado", "provider": "Location Témoin"}, "startsAt": "2026-12-19T15:00:00.000Z", "expiresAt": null}', '{"id": "83f461f2-dfcf-49da-9f10-bfcf94d45f87", "screen": "agency_rental"}', '2026-12-15 08:50:18+00', NULL),
	('6dec17cd-419b-4e8d-9175-2cb8a504bcc9', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "K9AWYHAN", "subject": {"kind": "booking", "seats": ["2A", "2B"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-20T08:00:00.000Z"}', '{"id": "2fb2c446-04e8-4617-be23-a776d49bf1ac", "screen": "booking"}', '2026-12-15 08:50:21+00', NULL),
	('a06ad517-1dfa-419f-a239-b99f0106998a', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'trip', 'booking_confirmed', '{"code": "DJNM9HCW", "subject": {"kind": "booking", "seats": ["3A", "3B", "3C"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-20T08:00:00.000Z"}', '{"id": "15b6b85a-c131-4c32-a1a4-a2bb6cfb2449", "screen": "booking"}', '2026-12-15 08:50:24+00', NULL),
	('e050c99d-99e5-4438-a347-25fa49725134', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "7ADC3EK9", "subject": {"kind": "booking", "seats": ["5A", "5B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '{"id": "2d3c9d62-a0b9-46be-a4c9-98b457ed716e", "screen": "booking"}', '2026-12-15 08:50:27+00', NULL),
	('ade7706d-b3c8-42e3-92c2-fd0d6aa565e1', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'support', 'refund_owed', '{"reason": "support", "subject": {"kind": "booking", "seats": ["5A", "5B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "250"}', '{"id": "133dff84-4846-416e-939d-ddb26564e294", "screen": "payment"}', '2026-12-15 08:50:28+00', NULL),
	('58fe76ce-7c0e-40e5-ad37-7a8be2eea455', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'support', 'refund_paid', '{"reason": "support", "subject": {"kind": "booking", "seats": ["5A", "5B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "250"}', '{"id": "133dff84-4846-416e-939d-ddb26564e294", "screen": "payment"}', '2026-12-15 08:50:30+00', NULL),
	('f46d9244-51f1-4eed-8275-db9286776344', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "MTYTDMHH", "subject": {"kind": "booking", "seats": ["6A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '{"id": "8984e362-3203-48b9-945e-5146128e2b98", "screen": "booking"}', '2026-12-15 08:50:33+00', NULL),
	('0e1d186a-293c-45ea-9127-21f5abdc7786', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'support', 'refund_owed', '{"reason": "traveller_cancelled", "subject": {"kind": "booking", "seats": ["6A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "497"}', '{"id": "6f116f1d-fce9-4460-8511-6945aa42bebc", "screen": "payment"}', '2026-12-15 08:50:34+00', NULL),
	('6167025e-1e2d-49a9-bae5-e3fefe9ba335', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'support', 'refund_paid', '{"reason": "traveller_cancelled", "subject": {"kind": "booking", "seats": ["6A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "497"}', '{"id": "6f116f1d-fce9-4460-8511-6945aa42bebc", "screen": "payment"}', '2026-12-15 08:50:36+00', NULL),
	('454e02f2-5127-489d-a098-3d5cb231ea60', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'support', 'refund_owed', '{"reason": "traveller_cancelled", "subject": {"kind": "booking", "seats": ["6A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "500"}', '{"id": "1557608d-a074-4b70-aadc-d55a8da68e80", "screen": "payment"}', '2026-12-15 08:50:40+00', NULL),
	('4f3016f2-97f1-47fb-b446-6d405f9bfff0', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "PYTXFWWH", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T20:00:00.000Z"}', '{"id": "39e8f085-a53a-4ee5-9458-259b1b6ea71d", "screen": "booking"}', '2026-12-15 08:50:43+00', NULL),
	('a305b383-9cad-4569-b0a5-623b0baba914', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "AWEP674W", "subject": {"kind": "booking", "seats": ["3A", "3B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T20:00:00.000Z"}', '{"id": "385c5861-e5d5-438d-ac3b-2186f209c4ed", "screen": "booking"}', '2026-12-15 08:50:47+00', NULL),
	('c989ca79-fc62-44fa-914e-aa4c394491ed', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'booking_confirmed', '{"code": "RC67FWEX", "subject": {"kind": "booking", "seats": ["7A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '{"id": "ca2f902c-bbbb-49f0-8afb-bafe4902e445", "screen": "booking"}', '2026-12-15 08:50:55+00', NULL),
	('7b40b542-b39b-4db7-8aec-16bf8dcaf3e3', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'support', 'refund_owed', '{"reason": "paid_twice", "subject": {"kind": "booking", "seats": ["7A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "500"}', '{"id": "8bd60d16-b441-4eef-9ea5-7c6c8da04d01", "screen": "payment"}', '2026-12-15 08:50:55+00', NULL),
	('fa4b6265-8a31-4d88-a44e-ae6fbedbf74b', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'departure_reminder', '{"subject": {"kind": "booking", "seats": ["2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '{"id": "70ecefde-8ccc-434a-b9bc-b1c18108a338", "screen": "booking"}', '2026-12-14 08:30:09+00', '2026-12-15 11:58:38+00'),
	('3c68de7d-6a72-419a-b7ad-4c7662ee7cbe', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'support', 'refund_owed', '{"reason": "order_changed", "subject": {"kind": "booking", "seats": ["4A"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}, "amountMRU": "500"}', '{"id": "b511099f-b3df-49d4-b4bf-79f705cdefe0", "screen": "payment"}', '2026-12-15 08:51:01+00', NULL),
	('4e71ff9e-d81d-43dc-b63e-65ecd1eaad7d', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'booking_confirmed', '{"code": "64Y6R47C", "subject": {"kind": "booking", "seats": ["4A", "4B"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}, "startsAt": "2026-12-26T08:00:00.000Z"}', '{"id": "16574205-bc37-4f10-a84b-2a1006cf905f", "screen": "booking"}', '2026-12-15 08:51:02+00', NULL),
	('3a40b8c2-9c45-4317-8c70-609e7849c85a', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'booking_confirmed', '{"code": "DEYA99PE", "subject": {"kind": "booking", "seats": ["5A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T20:00:00.000Z"}', '{"id": "03a7f253-ddaf-48fe-86ab-4d3fd6a454a3", "screen": "booking"}', '2026-12-15 08:51:06+00', NULL),
	('0aefe2b0-73a3-4953-a054-40c79bee5713', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'support', 'payment_rejected', '{"subject": {"kind": "booking", "seats": ["5B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "500"}', '{"id": "a17e96e4-81fc-40a6-8fcb-d871f01267d6", "screen": "payment"}', '2026-12-15 08:51:10+00', NULL),
	('1fd2d151-f54a-45f6-9892-a32c4b4e5cd9', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "T6ERJCY3", "subject": {"kind": "booking", "seats": ["2A", "2B", "2C"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T12:45:00.000Z"}', '{"id": "667a81dd-6a5f-4868-afbf-58ef79123a83", "screen": "booking"}', '2026-12-15 08:51:22+00', NULL),
	('ff957fac-2764-451e-9cdd-508854c3963c', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'booking_confirmed', '{"code": "3REYNWPJ", "subject": {"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T12:45:00.000Z"}', '{"id": "0b0aab23-4467-418d-bb2f-3dd7c1b30dc9", "screen": "booking"}', '2026-12-15 08:51:25+00', NULL),
	('17f87d3f-7023-4d84-a2da-744475991f08', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "KYWNMMYW", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T11:00:00.000Z"}', '{"id": "c96c2a52-0209-4bb2-86ad-4495a4f3867a", "screen": "booking"}', '2026-12-15 08:51:28+00', NULL),
	('85244d8a-2874-43ff-8ff0-7c52d668299b', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'booking_confirmed', '{"code": "3PPPD997", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-21T08:00:00.000Z"}', '{"id": "1d893916-a095-4a70-9025-f28101f49fcd", "screen": "booking"}', '2026-12-15 08:51:31+00', NULL),
	('628f2547-8708-4a0e-bbb5-2572c93c6a17', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'booking_confirmed', '{"code": "9TMWEK9H", "subject": {"kind": "booking", "seats": ["2A", "2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-22T08:00:00.000Z"}', '{"id": "c7c6e2f4-94d3-4855-ba3c-730b79c791a0", "screen": "booking"}', '2026-12-15 08:51:34+00', NULL),
	('28fcd47a-922a-47db-934b-1b47577c3d0f', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'booking_confirmed', '{"code": "YNKNAPR9", "subject": {"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-21T08:00:00.000Z"}', '{"id": "cf6323dc-21f2-45ff-b24d-560ecd602a15", "screen": "booking"}', '2026-12-15 08:51:37+00', NULL),
	('b80150cb-cb68-4ff1-825d-8c6003a6955e', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'support', 'refund_owed', '{"reason": "support", "subject": {"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "200"}', '{"id": "e6136327-f8c2-48fb-8918-d51740075f7c", "screen": "payment"}', '2026-12-15 08:51:38+00', NULL),
	('e4b3728a-372e-44da-a7fe-715d11833f4a', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'support', 'order_closed', '{"subject": {"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-21T08:00:00.000Z"}', '{"id": "cf6323dc-21f2-45ff-b24d-560ecd602a15", "screen": "booking"}', '2026-12-15 08:51:38+00', NULL),
	('6856ce55-e8f8-41bc-8b2e-3be3d8a0c84b', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'departure_reminder', '{"subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T11:00:00.000Z"}', '{"id": "c96c2a52-0209-4bb2-86ad-4495a4f3867a", "screen": "booking"}', '2026-12-15 09:02:46+00', NULL),
	('658675f3-610b-4a95-ab98-30358b0dd0e5', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'support', 'refund_owed', '{"reason": "paid_too_late", "subject": {"kind": "booking", "seats": ["8A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "500"}', '{"id": "ad62f70f-68c3-45c7-b389-137be786355f", "screen": "payment"}', '2026-12-15 09:02:47+00', NULL),
	('55f0e014-41c6-4e7e-9964-43a9d060fd8d', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'booking_confirmed', '{"code": "YKDWTCND", "subject": {"kind": "booking", "seats": ["5A"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-20T08:00:00.000Z"}', '{"id": "e18c9131-d58c-4fd6-bc5a-a5ffeb5d27b3", "screen": "booking"}', '2026-12-15 09:02:48+00', NULL),
	('330bb9c3-2584-436b-95de-a7eaf573d28d', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'support', 'refund_paid', '{"reason": "paid_too_late", "subject": {"kind": "booking", "seats": ["8A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "500"}', '{"id": "ad62f70f-68c3-45c7-b389-137be786355f", "screen": "payment"}', '2026-12-15 09:02:50+00', NULL),
	('8de0de31-89a8-4164-9e27-da0376414e9a', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-22T09:00:00.000Z", "expiresAt": "2026-12-15T11:02:57.000Z"}', '{"id": "77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b", "screen": "agency_rental"}', '2026-12-15 09:02:57+00', NULL),
	('2c9f0c41-006f-447b-8ab7-7dc6ffc540d1', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_accepted', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-22T09:00:00.000Z", "expiresAt": "2026-12-15T11:02:58.000Z"}', '{"id": "77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b", "screen": "rental"}', '2026-12-15 09:02:58+00', NULL),
	('c90f6b79-f160-4e82-a6cd-1a3df89d8b0d', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_confirmed', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-22T09:00:00.000Z", "expiresAt": null}', '{"id": "77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b", "screen": "rental"}', '2026-12-15 09:02:59+00', NULL),
	('d4c33e18-91dc-48fe-a840-205d551703c1', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_paid', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-22T09:00:00.000Z", "expiresAt": null}', '{"id": "77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b", "screen": "agency_rental"}', '2026-12-15 09:02:59+00', NULL),
	('a1df39b0-e938-48c4-9b76-5777e63d2d40', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_driver_named', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-22T09:00:00.000Z", "expiresAt": null}', '{"id": "77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b", "screen": "rental"}', '2026-12-15 09:03:00+00', NULL),
	('d0bd3065-dd71-4240-abb6-6e4580021004', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": "2026-12-15T11:03:01.000Z"}', '{"id": "4b7eb3cc-0169-4bbc-8146-4e55c77243fb", "screen": "agency_rental"}', '2026-12-15 09:03:01+00', NULL),
	('6bee23af-447f-4ea3-abf1-c53f74e17c4b', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_declined', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": null}', '{"id": "4b7eb3cc-0169-4bbc-8146-4e55c77243fb", "screen": "rental"}', '2026-12-15 09:03:02+00', NULL),
	('3a3431cc-2882-4e27-977a-b65bd75869e1', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": "2026-12-15T11:03:03.000Z"}', '{"id": "fa401bb2-94cf-4733-a038-de79946910a7", "screen": "agency_rental"}', '2026-12-15 09:03:03+00', NULL),
	('59050866-b5ac-4c37-9a04-bc7b2d65c62e', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_accepted', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": "2026-12-15T11:03:04.000Z"}', '{"id": "fa401bb2-94cf-4733-a038-de79946910a7", "screen": "rental"}', '2026-12-15 09:03:04+00', NULL),
	('8920f4ea-bc12-46e2-b7f6-0c0389829fa4', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_confirmed', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": null}', '{"id": "fa401bb2-94cf-4733-a038-de79946910a7", "screen": "rental"}', '2026-12-15 09:03:05+00', NULL),
	('05472fd7-a7df-4640-875e-8f631178889c', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_paid', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": null}', '{"id": "fa401bb2-94cf-4733-a038-de79946910a7", "screen": "agency_rental"}', '2026-12-15 09:03:05+00', NULL),
	('f27602c9-8606-4deb-9e4f-38c16d28ed12', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_withdrawn', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": null}', '{"id": "fa401bb2-94cf-4733-a038-de79946910a7", "screen": "agency_rental"}', '2026-12-15 09:03:06+00', NULL),
	('886ece39-6e83-4da6-a452-360af3928ffe', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'support', 'refund_owed', '{"reason": "traveller_cancelled", "subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "amountMRU": "3000"}', '{"id": "ba5e94bf-b375-4231-b9e2-46f9e3d914fb", "screen": "payment"}', '2026-12-15 09:03:06+00', NULL),
	('35f36d5b-e2c7-4e2c-9846-a3848b047051', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'support', 'refund_paid', '{"reason": "traveller_cancelled", "subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "amountMRU": "3000"}', '{"id": "ba5e94bf-b375-4231-b9e2-46f9e3d914fb", "screen": "payment"}', '2026-12-15 09:03:08+00', NULL),
	('df098816-efb7-46e7-80a5-3454ead88a67', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": "2026-12-15T11:03:09.000Z"}', '{"id": "44b9a785-2570-4bd4-b84d-92654ba0ca04", "screen": "agency_rental"}', '2026-12-15 09:03:09+00', NULL),
	('7c348bc8-3213-43e0-b3b1-3488b8456265', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_accepted', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": "2026-12-15T11:03:10.000Z"}', '{"id": "44b9a785-2570-4bd4-b84d-92654ba0ca04", "screen": "rental"}', '2026-12-15 09:03:10+00', NULL),
	('bfc801d1-9a33-46e1-818d-185ec3f2be7b', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_confirmed', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": null}', '{"id": "44b9a785-2570-4bd4-b84d-92654ba0ca04", "screen": "rental"}', '2026-12-15 09:03:11+00', NULL),
	('71d7ad67-6a61-4810-b7b7-2e7be3ad45f9', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_paid', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": null}', '{"id": "44b9a785-2570-4bd4-b84d-92654ba0ca04", "screen": "agency_rental"}', '2026-12-15 09:03:11+00', NULL),
	('8c1ca808-a00a-4d11-b547-e8c47747d47f', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_cancelled', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z", "expiresAt": null}', '{"id": "44b9a785-2570-4bd4-b84d-92654ba0ca04", "screen": "rental"}', '2026-12-15 09:03:12+00', NULL),
	('8fa55b23-a716-48f0-9c88-b0e6bda095be', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'support', 'refund_owed', '{"reason": "provider_cancelled", "subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "amountMRU": "3000"}', '{"id": "a7fb5312-baa8-4946-b81d-a5eb5a912741", "screen": "payment"}', '2026-12-15 09:03:12+00', NULL),
	('b531618c-8c66-45a1-b796-39c2bdac1c6d', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'support', 'support_replied', '{"preview": "Le remboursement est parti."}', '{"id": "bda5b854-0930-4c33-b071-e0bc53c52c7f", "screen": "thread"}', '2026-12-15 09:03:16+00', NULL),
	('c6baca4c-01cf-4b7b-9eb5-57022608dd05', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'promo', 'promotion', '{"ar": {"body": "أطار بـ 700 أوقية.", "title": "عرض"}, "en": {"body": "Atar for 700 MRU.", "title": "Offer"}, "fr": {"body": "Atar à 700 MRU.", "title": "Offre"}}', NULL, '2026-12-15 09:03:20+00', NULL),
	('89d156d3-f399-4f2d-8759-63ac11211506', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'promo', 'promotion', '{"ar": {"body": "أطار بـ 700 أوقية.", "title": "عرض"}, "en": {"body": "Atar for 700 MRU.", "title": "Offer"}, "fr": {"body": "Atar à 700 MRU.", "title": "Offre"}}', NULL, '2026-12-15 09:03:20+00', NULL),
	('6ca9c250-1061-4dfe-9f9d-fc9ddbf62d8f', 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 'promo', 'promotion', '{"ar": {"body": "أطار بـ 700 أوقية.", "title": "عرض"}, "en": {"body": "Atar for 700 MRU.", "title": "Offer"}, "fr": {"body": "Atar à 700 MRU.", "title": "Offre"}}', NULL, '2026-12-15 09:03:20+00', NULL),
	('da5c51a9-7e70-4567-96de-1e032becccfd', 'e2c1a83f-d23e-4189-9547-9ac33127755b', 'promo', 'promotion', '{"ar": {"body": "أطار بـ 700 أوقية.", "title": "عرض"}, "en": {"body": "Atar for 700 MRU.", "title": "Offer"}, "fr": {"body": "Atar à 700 MRU.", "title": "Offre"}}', NULL, '2026-12-15 09:03:20+00', NULL),
	('ad859019-1aca-477b-aaac-3fe87340832b', '8c64b270-8312-417b-8d81-e771e42fd394', 'promo', 'promotion', '{"ar": {"body": "أطار بـ 700 أوقية.", "title": "عرض"}, "en": {"body": "Atar for 700 MRU.", "title": "Offer"}, "fr": {"body": "Atar à 700 MRU.", "title": "Offre"}}', NULL, '2026-12-15 09:03:20+00', NULL),
	('99813edc-ff37-4799-85a4-9607626af457', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'promo', 'promotion', '{"ar": {"body": "أطار بـ 700 أوقية.", "title": "عرض"}, "en": {"body": "Atar for 700 MRU.", "title": "Offer"}, "fr": {"body": "Atar à 700 MRU.", "title": "Offre"}}', NULL, '2026-12-15 09:03:20+00', NULL),
	('12b6ccfc-c771-417f-a9c4-816531b702aa', '0193e856-895f-46e9-9962-22eec9e5958d', 'promo', 'promotion', '{"ar": {"body": "أطار بـ 700 أوقية.", "title": "عرض"}, "en": {"body": "Atar for 700 MRU.", "title": "Offer"}, "fr": {"body": "Atar à 700 MRU.", "title": "Offre"}}', NULL, '2026-12-15 09:03:20+00', NULL),
	('f6612a5d-6904-4a6d-9a7c-c7b392604257', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'departure_reminder', '{"subject": {"kind": "booking", "seats": ["2A", "2B", "2C"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T12:45:00.000Z"}', '{"id": "667a81dd-6a5f-4868-afbf-58ef79123a83", "screen": "booking"}', '2026-12-15 10:58:08+00', NULL),
	('caf586ea-3c47-43dc-b65f-4752caf803a1', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'departure_reminder', '{"subject": {"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T12:45:00.000Z"}', '{"id": "0b0aab23-4467-418d-bb2f-3dd7c1b30dc9", "screen": "booking"}', '2026-12-15 10:58:08+00', NULL),
	('3bd16bf5-2c30-426e-bf12-48c967d0ba82', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'trip', 'trip_moved', '{"subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "paidWith": "wallet", "startsAt": "2026-12-21T11:00:00.000Z", "isFreeToCancel": true}', '{"id": "1d893916-a095-4a70-9025-f28101f49fcd", "screen": "booking"}', '2026-12-15 11:58:16+00', NULL),
	('c8605af4-92ea-4f11-a5ae-14ddd6354376', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'trip_cancelled', '{"subject": {"kind": "booking", "seats": ["2A", "2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "paidWith": "wallet", "startsAt": "2026-12-22T08:00:00.000Z", "isFreeToCancel": false}', '{"id": "c7c6e2f4-94d3-4855-ba3c-730b79c791a0", "screen": "booking"}', '2026-12-15 11:58:17+00', NULL),
	('870c2425-d7f5-4b4d-8cef-00ca88cd87eb', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'support', 'refund_owed', '{"reason": "provider_cancelled", "subject": {"kind": "booking", "seats": ["2A", "2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "amountMRU": "1000"}', '{"id": "8dea2cd2-9fb5-4ca1-8e82-ee68701dcfb8", "screen": "payment"}', '2026-12-15 11:58:17+00', NULL),
	('bab191de-57c6-445f-8043-d0a5b6242c16', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Corolla", "provider": "Location Témoin"}, "startsAt": "2026-12-27T09:00:00.000Z", "expiresAt": "2026-12-15T13:58:19.000Z"}', '{"id": "de2d6e91-423b-4597-904b-0a3ca4196d28", "screen": "agency_rental"}', '2026-12-15 11:58:19+00', NULL),
	('bd708c4c-a3fa-4e40-8f3f-22f5f41ae876', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'rental', 'rental_accepted', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Corolla", "provider": "Location Témoin"}, "startsAt": "2026-12-27T09:00:00.000Z", "expiresAt": "2026-12-15T13:58:20.000Z"}', '{"id": "de2d6e91-423b-4597-904b-0a3ca4196d28", "screen": "rental"}', '2026-12-15 11:58:20+00', NULL),
	('a65546b7-82c5-4275-97ee-19a988810a39', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 'rental', 'rental_requested', '{"subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-27T09:00:00.000Z", "expiresAt": "2026-12-15T13:58:21.000Z"}', '{"id": "16b77aff-4403-466c-80f7-575854a6814b", "screen": "agency_rental"}', '2026-12-15 11:58:21+00', NULL),
	('a0842f8e-084e-46e6-9415-3a76df0ef13b', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'trip', 'booking_confirmed', '{"code": "T76MNEJH", "subject": {"kind": "booking", "seats": ["6A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '{"id": "e53da02a-2898-4156-89f4-fa789940ec0b", "screen": "booking"}', '2026-12-15 08:50:39+00', '2026-12-15 11:58:38+00');
INSERT INTO public.notified_debits VALUES
	('8bd60d16-b441-4eef-9ea5-7c6c8da04d01', 'click-b802fafe-be79'),
	('b511099f-b3df-49d4-b4bf-79f705cdefe0', 'click-7d427f23-2332'),
	('e400a9d9-52a8-4821-a4c5-5195ffbb7609', 'masrvi-be07cf24-be81'),
	('a17e96e4-81fc-40a6-8fcb-d871f01267d6', 'masrvi-d3fa73ff-e385'),
	('67a02881-4e77-4f2b-9f55-fcd17f4f0289', 'masrvi-90b7c328-2334'),
	('ad62f70f-68c3-45c7-b389-137be786355f', 'click-28f93c06-d1dc'),
	('963feef6-f568-4a06-afe1-3c637aae7c16', 'click-a41c640c-10ce');
INSERT INTO public.order_closures VALUES
	('cf6323dc-21f2-45ff-b24d-560ecd602a15', 'Demandé par téléphone');
INSERT INTO public.orders VALUES
	('b9b589b9-4301-443b-bb4d-da254990d739', 'booking', NULL, 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '160d4865-bce7-4859-949d-f42dd607a75f', 'confirmed', '{"kind": "booking", "seats": ["3B", "4B", "4C"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-16 18:00:00+00', '2026-12-17 00:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 3, "amountMRU": "1500"}]', 1500.00, 0.00, NULL, 0, 0, 1, NULL, NULL, NULL, false, NULL, false, '2026-12-14 06:00:38+00', 0.00, '2026-12-14 06:00:38+00'),
	('a98155ef-687b-40ce-bcad-e52918cced1f', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3c45f93b-b9bd-4fd2-9451-e73a9e10a167', 'active', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Corolla", "provider": "Location Témoin"}', '2026-12-14 09:00:00+00', '2026-12-17 09:00:00+00', '[{"kind": "days", "unitMRU": "1250.5", "quantity": 3, "amountMRU": "3752"}]', 3752.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, 'e7197022-779b-48c8-af52-311d3729ff05', false, '2026-12-14 06:00:53+00', 0.00, '2026-12-14 06:00:51+00'),
	('971419bc-cb34-4cc2-b02f-51b29e31b431', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '0eea77f4-7e12-4478-9ad0-18ef4f92b8a7', 'active', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota HiAce", "provider": "Location Témoin"}', '2026-12-14 09:00:00+00', '2026-12-15 09:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}]', 3000.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, 'cab079cc-3a60-4d9d-948e-0f56af24288c', false, '2026-12-14 06:00:56+00', 0.00, '2026-12-14 06:00:54+00'),
	('0540a00b-cf04-452f-a39d-23f7c60fd618', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3e42528f-034d-4ca3-a705-916e1c17380c', 'declined', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}', '2026-12-18 09:00:00+00', '2026-12-19 09:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}]', 3000.00, 0.00, false, 0, 0, 1, NULL, 'deadline', '2026-12-14 08:00:57+00', false, NULL, false, NULL, 0.00, '2026-12-14 06:00:57+00'),
	('70ecefde-8ccc-434a-b9bc-b1c18108a338', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '5a632544-f515-45d5-a0c3-0233a17a6962', 'confirmed', '{"kind": "booking", "seats": ["2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-14 09:00:00+00', '2026-12-14 15:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, 'ff25d495-c01c-4d49-9496-c13413505fe2', false, '2026-12-14 06:01:05+00', 0.00, '2026-12-14 06:01:03+00'),
	('017375ed-f159-4f6a-954f-9865d67a5aad', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3e42528f-034d-4ca3-a705-916e1c17380c', 'cancelled', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}', '2026-12-20 09:00:00+00', '2026-12-21 09:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}]', 3000.00, 0.00, false, 0, 0, 1, NULL, 'deadline', '2026-12-14 08:00:59+00', false, NULL, false, NULL, 0.00, '2026-12-14 06:00:58+00'),
	('8176aaa3-a722-44af-a542-5a7ceee35523', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '5a632544-f515-45d5-a0c3-0233a17a6962', 'used', '{"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-14 09:00:00+00', '2026-12-14 15:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, 'f871893b-1c90-47a6-8f58-89e6c423321a', false, '2026-12-14 06:01:02+00', 0.00, '2026-12-14 06:01:00+00'),
	('ebaaedab-e752-499f-8396-387b7ff8fb07', 'booking', '90b6fe11-3158-4327-b1c8-1eec103f0e14', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '5a632544-f515-45d5-a0c3-0233a17a6962', 'used', '{"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-14 09:00:00+00', '2026-12-14 15:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, 'a7e41ef1-7bc7-4db9-bc60-5dc09770ac89', false, '2026-12-14 06:01:08+00', 0.00, '2026-12-14 06:01:06+00'),
	('d288bf77-9a21-459c-b7ab-d5313cf1d8c1', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'expired', '{"kind": "booking", "seats": ["9A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, 'deadline', '2026-12-14 06:11:09+00', false, 'ee02a085-78e6-4590-a50b-78b112b5de72', false, NULL, 0.00, '2026-12-14 06:01:09+00'),
	('6a47bc63-8328-49ba-9103-edb2e895ec07', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3e42528f-034d-4ca3-a705-916e1c17380c', 'returned', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}', '2026-12-14 09:00:00+00', '2026-12-15 09:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}, {"kind": "driver", "unitMRU": "1000", "quantity": 1, "amountMRU": "1000"}]', 4000.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, '28eca6d6-75de-49b3-b994-44bb130428a4', false, '2026-12-14 06:00:49+00', 0.00, '2026-12-14 06:00:47+00'),
	('432cf40f-2ef5-4ddd-97b6-784155549736', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '958b6458-2c36-4624-9b9d-ac2996fc7520', 'confirmed', '{"kind": "booking", "seats": ["2A"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}', '2026-12-26 08:00:00+00', '2026-12-26 14:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, '7538904a-bdf1-4836-9334-bc748a34383a', false, '2026-12-15 08:50:16+00', 0.00, '2026-12-15 08:50:14+00'),
	('bb0d63d6-849e-464b-9b50-5f91e78a3a6b', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'confirmed', '{"kind": "booking", "seats": ["3A", "3B", "4A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 3, "amountMRU": "1500"}, {"kind": "pickup", "unitMRU": "100", "quantity": 1, "amountMRU": "100"}, {"kind": "discount", "unitMRU": "-150", "quantity": 1, "amountMRU": "-150"}]', 1450.00, 150.00, true, 300, 300, 2, NULL, NULL, NULL, false, 'f954e82b-028e-4b7b-bb42-62461a909403', false, '2026-12-15 08:50:13+00', 0.00, '2026-12-15 08:50:11+00'),
	('15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', 'booking', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'c3196e72-67f2-4ae5-894e-c563337fda7b', 'confirmed', '{"kind": "booking", "seats": ["3A", "3B", "3C"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-20 08:00:00+00', '2026-12-20 13:30:00+00', '[{"kind": "seats", "unitMRU": "835.5", "quantity": 3, "amountMRU": "2507"}, {"kind": "discount", "unitMRU": "-53", "quantity": 1, "amountMRU": "-53"}]', 2454.00, 53.00, true, 106, 106, 2, NULL, NULL, NULL, false, 'b44f308c-0556-41d6-a741-0f215398bc97', false, '2026-12-15 08:50:24+00', 0.00, '2026-12-15 08:50:22+00'),
	('83f461f2-dfcf-49da-9f10-bfcf94d45f87', 'rental', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '114edffb-725c-4846-b20d-ca589443f2f4', '9e1dd25e-e8ad-4182-8737-51504a1484db', 'confirmed', '{"city": "nouadhibou", "kind": "rental", "vehicle": "Toyota Prado", "provider": "Location Témoin"}', '2026-12-19 15:00:00+00', '2026-12-21 15:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 2, "amountMRU": "6000"}]', 6000.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, '298b44d3-a61c-45d0-8c3f-97e481002f20', false, '2026-12-15 08:50:18+00', 0.00, '2026-12-15 08:50:17+00'),
	('2fb2c446-04e8-4617-be23-a776d49bf1ac', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'c3196e72-67f2-4ae5-894e-c563337fda7b', 'confirmed', '{"kind": "booking", "seats": ["2A", "2B"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-20 08:00:00+00', '2026-12-20 13:30:00+00', '[{"kind": "seats", "unitMRU": "835.5", "quantity": 2, "amountMRU": "1671"}]', 1671.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, '85f1949e-b353-4424-9888-f3dbf3889299', false, '2026-12-15 08:50:21+00', 0.00, '2026-12-15 08:50:19+00'),
	('2d3c9d62-a0b9-46be-a4c9-98b457ed716e', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'confirmed', '{"kind": "booking", "seats": ["5A", "5B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}, {"kind": "discount", "unitMRU": "-47", "quantity": 1, "amountMRU": "-47"}]', 953.00, 47.00, true, 94, 94, 2, NULL, NULL, NULL, false, '133dff84-4846-416e-939d-ddb26564e294', false, '2026-12-15 08:50:27+00', 250.00, '2026-12-15 08:50:25+00'),
	('39e8f085-a53a-4ee5-9458-259b1b6ea71d', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', 'cancelled', '{"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-15 20:00:00+00', '2026-12-16 02:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}, {"kind": "discount", "unitMRU": "-3", "quantity": 1, "amountMRU": "-3"}]', 497.00, 3.00, true, 6, 6, 2, NULL, 'traveller', '2026-12-15 08:50:44+00', false, '67c91c9b-f027-4790-aab7-ef0fd6901928', false, '2026-12-15 08:50:43+00', 0.00, '2026-12-15 08:50:41+00'),
	('8984e362-3203-48b9-945e-5146128e2b98', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'cancelled', '{"kind": "booking", "seats": ["6A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}, {"kind": "discount", "unitMRU": "-3", "quantity": 1, "amountMRU": "-3"}]', 497.00, 3.00, true, 6, 0, 2, NULL, 'traveller', '2026-12-15 08:50:34+00', false, '6f116f1d-fce9-4460-8511-6945aa42bebc', false, '2026-12-15 08:50:33+00', 497.00, '2026-12-15 08:50:31+00'),
	('ca2f902c-bbbb-49f0-8afb-bafe4902e445', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'confirmed', '{"kind": "booking", "seats": ["7A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, '09c70318-e8df-49e8-a307-3bf3f60bf120', false, '2026-12-15 08:50:55+00', 0.00, '2026-12-15 08:50:51+00'),
	('e53da02a-2898-4156-89f4-fa789940ec0b', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'cancelled', '{"kind": "booking", "seats": ["6A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, 'traveller', '2026-12-15 08:50:40+00', false, '1557608d-a074-4b70-aadc-d55a8da68e80', false, '2026-12-15 08:50:39+00', 500.00, '2026-12-15 08:50:37+00'),
	('385c5861-e5d5-438d-ac3b-2186f209c4ed', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', 'confirmed', '{"kind": "booking", "seats": ["3A", "3B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-15 20:00:00+00', '2026-12-16 02:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}]', 1000.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, '921753b8-af17-4469-bd26-e0bdffa037a7', false, '2026-12-15 08:50:47+00', 0.00, '2026-12-15 08:50:45+00'),
	('1bec5e78-c405-4f07-8cfd-248169f20d58', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', 'cancelled', '{"kind": "booking", "seats": ["4A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-15 20:00:00+00', '2026-12-16 02:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, 'traveller', '2026-12-15 08:50:50+00', false, NULL, false, NULL, 0.00, '2026-12-15 08:50:48+00'),
	('03a7f253-ddaf-48fe-86ab-4d3fd6a454a3', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', 'confirmed', '{"kind": "booking", "seats": ["5A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-15 20:00:00+00', '2026-12-16 02:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, 'e400a9d9-52a8-4821-a4c5-5195ffbb7609', false, '2026-12-15 08:51:06+00', 0.00, '2026-12-15 08:51:03+00'),
	('7b8d12b5-ad0e-4aeb-be06-dbf4291c10c8', 'booking', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '958b6458-2c36-4624-9b9d-ac2996fc7520', 'expired', '{"kind": "booking", "seats": ["5A"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}', '2026-12-26 08:00:00+00', '2026-12-26 14:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, 'deadline', '2026-12-15 09:01:17+00', false, '67a02881-4e77-4f2b-9f55-fcd17f4f0289', true, NULL, 0.00, '2026-12-15 08:51:17+00'),
	('16574205-bc37-4f10-a84b-2a1006cf905f', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '958b6458-2c36-4624-9b9d-ac2996fc7520', 'confirmed', '{"kind": "booking", "seats": ["4A", "4B"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}', '2026-12-26 08:00:00+00', '2026-12-26 14:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}]', 1000.00, 0.00, false, 0, 0, 2, NULL, NULL, NULL, false, 'c0437c70-d54a-46ba-8ffa-f2362e03f973', false, '2026-12-15 08:51:02+00', 0.00, '2026-12-15 08:50:56+00'),
	('4e910088-2462-4ae6-a1f5-723c07dce9ef', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'expired', '{"kind": "booking", "seats": ["8A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, 'deadline', '2026-12-15 09:01:11+00', false, 'ad62f70f-68c3-45c7-b389-137be786355f', false, NULL, 0.00, '2026-12-15 08:51:11+00'),
	('fe347d76-78d9-4323-b478-1e06cac2a1ef', 'booking', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '7f2dc6dc-6f9d-4505-8d70-4e8140568468', 'expired', '{"kind": "booking", "seats": ["5B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-15 20:00:00+00', '2026-12-16 02:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, 'deadline', '2026-12-15 09:01:07+00', false, 'a17e96e4-81fc-40a6-8fcb-d871f01267d6', false, NULL, 0.00, '2026-12-15 08:51:07+00'),
	('e18c9131-d58c-4fd6-bc5a-a5ffeb5d27b3', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'c3196e72-67f2-4ae5-894e-c563337fda7b', 'confirmed', '{"kind": "booking", "seats": ["5A"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-20 08:00:00+00', '2026-12-20 13:30:00+00', '[{"kind": "seats", "unitMRU": "835.5", "quantity": 1, "amountMRU": "836"}]', 836.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, '963feef6-f568-4a06-afe1-3c637aae7c16', false, '2026-12-15 09:02:48+00', 0.00, '2026-12-15 08:51:14+00'),
	('c96c2a52-0209-4bb2-86ad-4495a4f3867a', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', 'used', '{"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-15 11:00:00+00', '2026-12-15 17:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, '99ac33df-4189-4a5e-8d63-3873ca916f6e', false, '2026-12-15 08:51:28+00', 0.00, '2026-12-15 08:51:26+00'),
	('667a81dd-6a5f-4868-afbf-58ef79123a83', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'eafac2ad-5c76-423c-bc30-7269d4051adc', 'used', '{"kind": "booking", "seats": ["2A", "2B", "2C"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-15 12:45:00+00', '2026-12-15 19:15:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 3, "amountMRU": "1500"}]', 1500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, 'ecebd81a-10b8-4320-b27a-1716f6a1be4b', false, '2026-12-15 08:51:22+00', 0.00, '2026-12-15 08:51:20+00'),
	('0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'eafac2ad-5c76-423c-bc30-7269d4051adc', 'used', '{"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-15 12:45:00+00', '2026-12-15 19:15:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, false, '383dcce3-8e04-4fce-9463-7c0f9c7f9368', false, '2026-12-15 08:51:25+00', 0.00, '2026-12-15 08:51:23+00'),
	('1d893916-a095-4a70-9025-f28101f49fcd', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '94be6bbd-b95b-461f-b5c5-988321c95bd4', 'confirmed', '{"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-21 11:00:00+00', '2026-12-21 17:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, NULL, NULL, true, 'e8274b23-3a63-41b7-a66f-49b5949bfa76', false, '2026-12-15 08:51:31+00', 0.00, '2026-12-15 08:51:29+00'),
	('cf6323dc-21f2-45ff-b24d-560ecd602a15', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '94be6bbd-b95b-461f-b5c5-988321c95bd4', 'cancelled', '{"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-21 08:00:00+00', '2026-12-21 14:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, 'support', '2026-12-15 08:51:38+00', false, 'e6136327-f8c2-48fb-8918-d51740075f7c', false, '2026-12-15 08:51:37+00', 200.00, '2026-12-15 08:51:35+00'),
	('a1d8871b-158a-4d7e-8a6e-96c51ad999df', 'booking', NULL, 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'confirmed', '{"kind": "booking", "seats": ["8A", "8B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}]', 1000.00, 0.00, NULL, 0, 0, 1, NULL, NULL, NULL, false, NULL, false, '2026-12-15 09:02:47+00', 0.00, '2026-12-15 09:02:47+00'),
	('989a0727-6b5f-4aa3-94fa-35fa27f97832', 'booking', NULL, 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'c3196e72-67f2-4ae5-894e-c563337fda7b', 'confirmed', '{"kind": "booking", "seats": ["6A", "6B", "6C"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-20 08:00:00+00', '2026-12-20 13:30:00+00', '[{"kind": "seats", "unitMRU": "835.5", "quantity": 3, "amountMRU": "2507"}]', 2507.00, 0.00, NULL, 0, 0, 1, NULL, NULL, NULL, false, NULL, false, '2026-12-15 09:02:51+00', 0.00, '2026-12-15 09:02:51+00'),
	('b23d5d8b-10ae-4332-8581-82284970b771', 'booking', NULL, 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'cancelled', '{"kind": "booking", "seats": ["9B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, NULL, 0, 0, 1, NULL, 'provider', '2026-12-15 09:02:53+00', false, NULL, false, '2026-12-15 09:02:52+00', 0.00, '2026-12-15 09:02:52+00'),
	('77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3e42528f-034d-4ca3-a705-916e1c17380c', 'confirmed', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}', '2026-12-22 09:00:00+00', '2026-12-24 09:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 2, "amountMRU": "6000"}, {"kind": "driver", "unitMRU": "1000", "quantity": 2, "amountMRU": "2000"}, {"kind": "discount", "unitMRU": "-12", "quantity": 1, "amountMRU": "-12"}]', 7988.00, 12.00, true, 24, 24, 1, NULL, NULL, NULL, false, '5bab288a-c60e-416d-bd0f-a15c106c915a', false, '2026-12-15 09:02:59+00', 0.00, '2026-12-15 09:02:57+00'),
	('4b7eb3cc-0169-4bbc-8146-4e55c77243fb', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3e42528f-034d-4ca3-a705-916e1c17380c', 'declined', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}', '2026-12-25 09:00:00+00', '2026-12-26 09:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}]', 3000.00, 0.00, false, 0, 0, 1, NULL, 'provider', '2026-12-15 09:03:02+00', false, NULL, false, NULL, 0.00, '2026-12-15 09:03:01+00'),
	('fa401bb2-94cf-4733-a038-de79946910a7', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3e42528f-034d-4ca3-a705-916e1c17380c', 'cancelled', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}', '2026-12-25 09:00:00+00', '2026-12-26 09:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}]', 3000.00, 0.00, false, 0, 0, 1, NULL, 'traveller', '2026-12-15 09:03:06+00', false, 'ba5e94bf-b375-4231-b9e2-46f9e3d914fb', false, '2026-12-15 09:03:05+00', 3000.00, '2026-12-15 09:03:03+00'),
	('44b9a785-2570-4bd4-b84d-92654ba0ca04', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3e42528f-034d-4ca3-a705-916e1c17380c', 'cancelled', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}', '2026-12-25 09:00:00+00', '2026-12-26 09:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}]', 3000.00, 0.00, false, 0, 0, 1, NULL, 'provider', '2026-12-15 09:03:12+00', false, 'a7fb5312-baa8-4946-b81d-a5eb5a912741', false, '2026-12-15 09:03:11+00', 3000.00, '2026-12-15 09:03:09+00'),
	('c1dd09da-68a5-4375-8cfd-691233eab421', 'booking', NULL, 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', 'used', '{"kind": "booking", "seats": ["4A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-15 11:00:00+00', '2026-12-15 17:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, NULL, 0, 0, 1, NULL, NULL, NULL, false, NULL, false, '2026-12-15 09:02:56+00', 0.00, '2026-12-15 09:02:56+00'),
	('d856c380-ec2d-44e1-9400-c6510ebca4b8', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'expired', '{"kind": "booking", "seats": ["9A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}, {"kind": "discount", "unitMRU": "-20", "quantity": 1, "amountMRU": "-20"}]', 480.00, 20.00, true, 40, 0, 2, NULL, 'deadline', '2026-12-15 11:55:09+00', false, 'bb2f2d87-60fc-45eb-afa3-dfe7434312af', false, NULL, 0.00, '2026-12-15 11:45:09+00'),
	('c7c6e2f4-94d3-4855-ba3c-730b79c791a0', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6b492a5b-c15c-4b79-86cf-9b8890e40e02', 'cancelled', '{"kind": "booking", "seats": ["2A", "2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-22 08:00:00+00', '2026-12-22 14:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}]', 1000.00, 0.00, false, 0, 0, 1, NULL, 'provider', '2026-12-15 11:58:17+00', false, '8dea2cd2-9fb5-4ca1-8e82-ee68701dcfb8', false, '2026-12-15 08:51:34+00', 1000.00, '2026-12-15 08:51:32+00'),
	('6a446368-8252-4142-a73e-b61f32b50f89', 'booking', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'expired', '{"kind": "booking", "seats": ["9B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, NULL, 'deadline', '2026-12-15 11:55:12+00', false, NULL, false, NULL, 0.00, '2026-12-15 11:45:12+00'),
	('13fed798-2ce7-49f2-a7a1-346669d0427e', 'booking', NULL, 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6b492a5b-c15c-4b79-86cf-9b8890e40e02', 'cancelled', '{"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-22 08:00:00+00', '2026-12-22 14:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, NULL, 0, 0, 1, NULL, 'provider', '2026-12-15 11:58:17+00', false, NULL, false, '2026-12-15 09:02:54+00', 0.00, '2026-12-15 09:02:54+00'),
	('c9af8c74-1046-418a-9e1a-b6e5f28c19c6', 'booking', NULL, 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6b492a5b-c15c-4b79-86cf-9b8890e40e02', 'cancelled', '{"kind": "booking", "seats": ["4A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-22 08:00:00+00', '2026-12-22 14:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, NULL, 0, 0, 1, NULL, 'provider', '2026-12-15 11:58:17+00', false, NULL, false, '2026-12-15 09:02:55+00', 0.00, '2026-12-15 09:02:55+00'),
	('de2d6e91-423b-4597-904b-0a3ca4196d28', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3c45f93b-b9bd-4fd2-9451-e73a9e10a167', 'pending_payment', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Corolla", "provider": "Location Témoin"}', '2026-12-27 09:00:00+00', '2026-12-28 09:00:00+00', '[{"kind": "days", "unitMRU": "1250.5", "quantity": 1, "amountMRU": "1251"}]', 1251.00, 0.00, false, 0, 0, 1, '2026-12-15 13:58:20+00', NULL, NULL, false, NULL, false, NULL, 0.00, '2026-12-15 11:58:19+00'),
	('16b77aff-4403-466c-80f7-575854a6814b', 'rental', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '114edffb-725c-4846-b20d-ca589443f2f4', '3e42528f-034d-4ca3-a705-916e1c17380c', 'requested', '{"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}', '2026-12-27 09:00:00+00', '2026-12-29 09:00:00+00', '[{"kind": "days", "unitMRU": "3000", "quantity": 2, "amountMRU": "6000"}]', 6000.00, 0.00, false, 0, 0, 1, '2026-12-15 13:58:21+00', NULL, NULL, false, NULL, false, NULL, 0.00, '2026-12-15 11:58:21+00'),
	('faa6c7d3-3f42-49c4-8856-b13c3597bfc4', 'booking', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'pending_payment', '{"kind": "booking", "seats": ["2A", "2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}, {"kind": "discount", "unitMRU": "-20", "quantity": 1, "amountMRU": "-20"}]', 980.00, 20.00, true, 40, 40, 2, '2026-12-15 12:08:23+00', NULL, NULL, false, NULL, false, NULL, 0.00, '2026-12-15 11:58:23+00'),
	('43003538-7633-4f09-92e2-c2a03ac55465', 'booking', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'c3196e72-67f2-4ae5-894e-c563337fda7b', 'pending_payment', '{"kind": "booking", "seats": ["4A", "4B"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-20 08:00:00+00', '2026-12-20 13:30:00+00', '[{"kind": "seats", "unitMRU": "835.5", "quantity": 2, "amountMRU": "1671"}]', 1671.00, 0.00, false, 0, 0, 1, '2026-12-15 12:08:25+00', NULL, NULL, false, NULL, false, NULL, 0.00, '2026-12-15 11:58:25+00'),
	('12efa087-7dab-4973-a888-e1d92be121e2', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '6acf4129-e20e-4fff-9c65-953b0259d85d', 'pending_payment', '{"kind": "booking", "seats": ["7B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-19 07:00:00+00', '2026-12-19 13:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, '2026-12-15 12:08:27+00', NULL, NULL, false, '1bbd5b3b-5c35-4923-8d4c-bf48049e69bc', true, NULL, 0.00, '2026-12-15 11:58:27+00'),
	('e635cf9a-cb4e-4b82-93f6-6ec36e0351cf', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'c3196e72-67f2-4ae5-894e-c563337fda7b', 'pending_payment', '{"kind": "booking", "seats": ["5B"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}', '2026-12-20 08:00:00+00', '2026-12-20 13:30:00+00', '[{"kind": "seats", "unitMRU": "835.5", "quantity": 1, "amountMRU": "836"}]', 836.00, 0.00, false, 0, 0, 1, '2026-12-15 12:08:30+00', NULL, NULL, false, '2dbb3461-728b-4155-ab62-e85dde19413f', true, NULL, 0.00, '2026-12-15 11:58:30+00'),
	('35a45b5d-3073-4928-825f-f5a1037c9843', 'booking', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '958b6458-2c36-4624-9b9d-ac2996fc7520', 'pending_payment', '{"kind": "booking", "seats": ["6A"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}', '2026-12-26 08:00:00+00', '2026-12-26 14:30:00+00', '[{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}]', 500.00, 0.00, false, 0, 0, 1, '2026-12-15 12:08:33+00', NULL, NULL, false, '19391613-14ce-42ed-b838-0f1310a06a3b', false, NULL, 0.00, '2026-12-15 11:58:33+00');
INSERT INTO public.organizations VALUES
	('d6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'carrier', 'Transports Témoin', 'nouakchott', '+22245000001', '[{"city": "nouakchott", "address": "Carrefour Madrid"}, {"city": "nouadhibou", "address": "Boulevard Médian"}]', 6, 2, DEFAULT),
	('114edffb-725c-4846-b20d-ca589443f2f4', 'agency', 'Location Témoin', 'nouakchott', '+22245000001', '[{"city": "nouakchott", "address": "Carrefour Madrid"}, {"city": "nouadhibou", "address": "Boulevard Médian"}]', 5, 1, DEFAULT);
INSERT INTO public.payments VALUES
	('28eca6d6-75de-49b3-b994-44bb130428a4', '6a47bc63-8328-49ba-9103-edb2e895ec07', 1, 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 4000.00, 0.00, 'bankily', 'kFYypUNYK/STcxvYwoo/bAHQHHZYoG/Swg3CcXeErxY4X/RWRhn6GQ==', 'BP1', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}, {"kind": "driver", "unitMRU": "1000", "quantity": 1, "amountMRU": "1000"}], "endsAt": "2026-12-15T09:00:00.000Z", "subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '2026-12-14 06:10:49+00', NULL, '2026-12-14 06:00:49+00', '2026-12-14 06:00:49+00'),
	('e7197022-779b-48c8-af52-311d3729ff05', 'a98155ef-687b-40ce-bcad-e52918cced1f', 1, 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 3752.00, 0.00, 'bankily', 'TzYxW73gEOzFY8IroNv48Wi9LuvuEeOQbAYbieOwPHtKMV2kQzAslA==', 'BP2', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "days", "unitMRU": "1250.5", "quantity": 3, "amountMRU": "3752"}], "endsAt": "2026-12-17T09:00:00.000Z", "subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Corolla", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '2026-12-14 06:10:53+00', NULL, '2026-12-14 06:00:53+00', '2026-12-14 06:00:53+00'),
	('cab079cc-3a60-4d9d-948e-0f56af24288c', '971419bc-cb34-4cc2-b02f-51b29e31b431', 1, 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 3000.00, 0.00, 'bankily', 'JCRZXY37R7uyV+IMoVX+ALxlhYYey03SPv7fuQCLX+ZSmpU3vFBUJg==', 'BP3', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}], "endsAt": "2026-12-15T09:00:00.000Z", "subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota HiAce", "provider": "Location Témoin"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '2026-12-14 06:10:56+00', NULL, '2026-12-14 06:00:56+00', '2026-12-14 06:00:56+00'),
	('f871893b-1c90-47a6-8f58-89e6c423321a', '8176aaa3-a722-44af-a542-5a7ceee35523', 1, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 500.00, 0.00, 'bankily', '7neAqegXu0TOZIszDUE2RHLToffpG184gY+P3sw8Gp1Pbys6tGSdqA==', 'BP4', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-14T15:30:00.000Z", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '2026-12-14 06:11:00+00', NULL, '2026-12-14 06:01:02+00', '2026-12-14 06:01:02+00'),
	('ff25d495-c01c-4d49-9496-c13413505fe2', '70ecefde-8ccc-434a-b9bc-b1c18108a338', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 0.00, 'bankily', 'JwIROgtMgn/mN//OkpPJ4kUlynJcAuAZY9dMsAE2xi8l9Aed2DoggQ==', 'BP5', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-14T15:30:00.000Z", "subject": {"kind": "booking", "seats": ["2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '2026-12-14 06:11:03+00', NULL, '2026-12-14 06:01:05+00', '2026-12-14 06:01:05+00'),
	('a7e41ef1-7bc7-4db9-bc60-5dc09770ac89', 'ebaaedab-e752-499f-8396-387b7ff8fb07', 1, '90b6fe11-3158-4327-b1c8-1eec103f0e14', 500.00, 0.00, 'bankily', NULL, 'BP6', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-14T15:30:00.000Z", "subject": {"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-14T09:00:00.000Z"}', '2026-12-14 06:11:06+00', NULL, '2026-12-14 06:01:08+00', '2026-12-14 06:01:08+00'),
	('ee02a085-78e6-4590-a50b-78b112b5de72', 'd288bf77-9a21-459c-b7ab-d5313cf1d8c1', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 0.00, 'bankily', '95wM3YF5GG+KQD3GzbDD92107wtLbryTCdWhQLFtKfqFglW24e3QfQ==', NULL, 'failed', 'no_answer', NULL, false, true, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["9A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-14 06:11:09+00', NULL, '2026-12-14 06:01:11+00', NULL),
	('f954e82b-028e-4b7b-bb42-62461a909403', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', 2, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 1450.00, 0.00, 'bankily', 'cAeMrDmfiNx/vyV2WTNsbq60YIeYqtPN1q//T/za1JkvQKgzgymw9Q==', 'BP7', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 3, "amountMRU": "1500"}, {"kind": "pickup", "unitMRU": "100", "quantity": 1, "amountMRU": "100"}, {"kind": "discount", "unitMRU": "-150", "quantity": 1, "amountMRU": "-150"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["3A", "3B", "4A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-15 09:00:11+00', NULL, '2026-12-15 08:50:13+00', '2026-12-15 08:50:13+00'),
	('7538904a-bdf1-4836-9334-bc748a34383a', '432cf40f-2ef5-4ddd-97b6-784155549736', 1, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 500.00, 0.00, 'bankily', 'E29OMBYMx7GMagB4Ck/JxHjF8KGBzGQkj2mDZkht1BtcKugrXyN3cA==', 'BP8', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-26T14:30:00.000Z", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}, "startsAt": "2026-12-26T08:00:00.000Z"}', '2026-12-15 09:00:14+00', NULL, '2026-12-15 08:50:16+00', '2026-12-15 08:50:16+00'),
	('298b44d3-a61c-45d0-8c3f-97e481002f20', '83f461f2-dfcf-49da-9f10-bfcf94d45f87', 1, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 6000.00, 0.00, 'bankily', '8fhDBAe/rJFC/4AHPt6DMkNWoik0hs/udbv/i65ZZDL1nAUqHMyneQ==', 'BP9', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "days", "unitMRU": "3000", "quantity": 2, "amountMRU": "6000"}], "endsAt": "2026-12-21T15:00:00.000Z", "subject": {"city": "nouadhibou", "kind": "rental", "vehicle": "Toyota Prado", "provider": "Location Témoin"}, "startsAt": "2026-12-19T15:00:00.000Z"}', '2026-12-15 09:00:18+00', NULL, '2026-12-15 08:50:18+00', '2026-12-15 08:50:18+00'),
	('85f1949e-b353-4424-9888-f3dbf3889299', '2fb2c446-04e8-4617-be23-a776d49bf1ac', 1, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 1671.00, 0.00, 'bankily', 'H2Nf9lkYKAdzvlz1uUHED8K3+YAzeI2z2t1Hq2tJEAbCKuZU5Lhzrw==', 'BP10', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "835.5", "quantity": 2, "amountMRU": "1671"}], "endsAt": "2026-12-20T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["2A", "2B"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-20T08:00:00.000Z"}', '2026-12-15 09:00:19+00', NULL, '2026-12-15 08:50:21+00', '2026-12-15 08:50:21+00'),
	('b44f308c-0556-41d6-a741-0f215398bc97', '15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', 2, 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 2454.00, 0.00, 'bankily', 'FxV16+ncHIUMdICfRNc6w0w5wIKLzEbkrdDsHjnrWPlA6slfnZdzxw==', 'BP11', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "835.5", "quantity": 3, "amountMRU": "2507"}, {"kind": "discount", "unitMRU": "-53", "quantity": 1, "amountMRU": "-53"}], "endsAt": "2026-12-20T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["3A", "3B", "3C"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-20T08:00:00.000Z"}', '2026-12-15 09:00:22+00', NULL, '2026-12-15 08:50:24+00', '2026-12-15 08:50:24+00'),
	('133dff84-4846-416e-939d-ddb26564e294', '2d3c9d62-a0b9-46be-a4c9-98b457ed716e', 2, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 953.00, 250.00, 'bankily', 'WIn+CEewX3Y5o4jwB1PG7s1l5Td0DI4ozGqM6cgBgMpFVJQBHbpp/w==', 'BP12', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}, {"kind": "discount", "unitMRU": "-47", "quantity": 1, "amountMRU": "-47"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["5A", "5B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-15 09:00:25+00', NULL, '2026-12-15 08:50:27+00', '2026-12-15 08:50:27+00'),
	('921753b8-af17-4469-bd26-e0bdffa037a7', '385c5861-e5d5-438d-ac3b-2186f209c4ed', 1, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 1000.00, 0.00, 'bankily', 'DHUIwi17Ib9mU3fNnot7IkRowXneJVcmN8ut0Iv4ckU5Cwp+3Wh9lw==', 'BP16', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}], "endsAt": "2026-12-16T02:30:00.000Z", "subject": {"kind": "booking", "seats": ["3A", "3B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T20:00:00.000Z"}', '2026-12-15 09:00:45+00', NULL, '2026-12-15 08:50:47+00', '2026-12-15 08:50:47+00'),
	('6f116f1d-fce9-4460-8511-6945aa42bebc', '8984e362-3203-48b9-945e-5146128e2b98', 2, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 497.00, 497.00, 'bankily', 'G4LszsqJsv/MEqBjulZUG+YeAHsEeri3vOwbRRIWxeZ7RAoGIBOoiQ==', 'BP13', 'refunded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}, {"kind": "discount", "unitMRU": "-3", "quantity": 1, "amountMRU": "-3"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["6A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-15 09:00:31+00', NULL, '2026-12-15 08:50:33+00', '2026-12-15 08:50:33+00'),
	('1557608d-a074-4b70-aadc-d55a8da68e80', 'e53da02a-2898-4156-89f4-fa789940ec0b', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 500.00, 'bankily', 'q5OpZq1tTCl2kUdV9H0b4Z0Dm9OUgiMpoNk+QcU2oPuHU/y+aZCmjw==', 'BP14', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["6A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-15 09:00:37+00', NULL, '2026-12-15 08:50:39+00', '2026-12-15 08:50:39+00'),
	('67c91c9b-f027-4790-aab7-ef0fd6901928', '39e8f085-a53a-4ee5-9458-259b1b6ea71d', 2, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 497.00, 0.00, 'bankily', 'P1YvgnMlnkoqmKaa1+hKYYr4q6wZ3QdrCMt2wcfr9zlCKFRAkO5SqQ==', 'BP15', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}, {"kind": "discount", "unitMRU": "-3", "quantity": 1, "amountMRU": "-3"}], "endsAt": "2026-12-16T02:30:00.000Z", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T20:00:00.000Z"}', '2026-12-15 09:00:41+00', NULL, '2026-12-15 08:50:43+00', '2026-12-15 08:50:43+00'),
	('09c70318-e8df-49e8-a307-3bf3f60bf120', 'ca2f902c-bbbb-49f0-8afb-bafe4902e445', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 0.00, 'bankily', 'faVgjGJNPjx57K9NL0x0waQnMUP5aU/PuTFRM/kvV4KRwWGeZjg0Dw==', 'BP17', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["7A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-15 09:00:51+00', NULL, '2026-12-15 08:50:55+00', '2026-12-15 08:50:55+00'),
	('8bd60d16-b441-4eef-9ea5-7c6c8da04d01', 'ca2f902c-bbbb-49f0-8afb-bafe4902e445', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 500.00, 'click', '1juN2vyhtli/aeZo5EJIcS4qFIufyQv1jqsvaP5TwT45GEt0snGxCQ==', 'click-b802fafe-be79', 'succeeded', NULL, 'http://127.0.0.1/pay/8bd60d16-b441-4eef-9ea5-7c6c8da04d01/v49EPJT21Q01NAqWTWGRFOb89p2aFzKNoals_sAoE6E', true, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["7A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-15 09:00:51+00', NULL, '2026-12-15 08:50:53+00', '2026-12-15 08:50:55+00'),
	('b511099f-b3df-49d4-b4bf-79f705cdefe0', '16574205-bc37-4f10-a84b-2a1006cf905f', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 500.00, 'click', 'MKa2bAmxzZ7qRWTm+lLUdr8Vgb2eONaOtpGave1NlXBvI3Rh1zxhNA==', 'click-7d427f23-2332', 'succeeded', NULL, 'http://127.0.0.1/pay/b511099f-b3df-49d4-b4bf-79f705cdefe0/sJdk0hTDTR5X_OGqLq3g_eSSCnfBSrVhvXZLNficsd0', true, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-26T14:30:00.000Z", "subject": {"kind": "booking", "seats": ["4A"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}, "startsAt": "2026-12-26T08:00:00.000Z"}', '2026-12-15 09:00:56+00', NULL, '2026-12-15 08:50:58+00', '2026-12-15 08:51:01+00'),
	('c0437c70-d54a-46ba-8ffa-f2362e03f973', '16574205-bc37-4f10-a84b-2a1006cf905f', 2, 'd4eb5c30-61fd-4337-8036-d3646103c941', 1000.00, 0.00, 'bankily', 'wqMve8u1bu2YYc/1EfHNi+3/k6sDolvISg+MFVmI2vxKG+Ggtc65dg==', 'BP18', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}], "endsAt": "2026-12-26T14:30:00.000Z", "subject": {"kind": "booking", "seats": ["4A", "4B"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}, "startsAt": "2026-12-26T08:00:00.000Z"}', '2026-12-15 09:00:56+00', NULL, '2026-12-15 08:51:02+00', '2026-12-15 08:51:02+00'),
	('e400a9d9-52a8-4821-a4c5-5195ffbb7609', '03a7f253-ddaf-48fe-86ab-4d3fd6a454a3', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 0.00, 'masrvi', '8MrKKlDz45s0hwhuDznNtE1Bpr3ZBwAqHjiEv8oBOYY8bquHqPFhOA==', 'MAS-2001', 'succeeded', NULL, 'http://127.0.0.1/pay/e400a9d9-52a8-4821-a4c5-5195ffbb7609/1Q2DzrdXRl2t8g3QPSCziGcOLx9EmWkJdJGkMunxIlk', false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-16T02:30:00.000Z", "subject": {"kind": "booking", "seats": ["5A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T20:00:00.000Z"}', '2026-12-15 09:01:03+00', NULL, '2026-12-15 08:51:05+00', '2026-12-15 08:51:06+00'),
	('a17e96e4-81fc-40a6-8fcb-d871f01267d6', 'fe347d76-78d9-4323-b478-1e06cac2a1ef', 1, 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 500.00, 0.00, 'masrvi', 'R7TOeI5GV+8lmHE/RO9WjDHHlgTlIY33m4BZmf+LrVbGvrg5kWeNcw==', 'masrvi-d3fa73ff-e385', 'failed', 'refused', 'http://127.0.0.1/pay/a17e96e4-81fc-40a6-8fcb-d871f01267d6/fUtXcc9qPEwwSVlGu3Nw3TC6zbc0HSfBlwZj7l12Rzc', false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-16T02:30:00.000Z", "subject": {"kind": "booking", "seats": ["5B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T20:00:00.000Z"}', '2026-12-15 09:01:07+00', NULL, '2026-12-15 08:51:09+00', NULL),
	('ecebd81a-10b8-4320-b27a-1716f6a1be4b', '667a81dd-6a5f-4868-afbf-58ef79123a83', 1, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 1500.00, 0.00, 'bankily', 'Js7rL3xY5R8RDB0d5+0jzLT2IFk9/S0p1OUhZvFoeR3XINDrnNDASA==', 'BP19', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 3, "amountMRU": "1500"}], "endsAt": "2026-12-15T19:15:00.000Z", "subject": {"kind": "booking", "seats": ["2A", "2B", "2C"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T12:45:00.000Z"}', '2026-12-15 09:01:20+00', NULL, '2026-12-15 08:51:22+00', '2026-12-15 08:51:22+00'),
	('383dcce3-8e04-4fce-9463-7c0f9c7f9368', '0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 0.00, 'bankily', 'CqroDohvBs9z8f6kiaVjTkw4YY7coGPABFDs1+4yVCYyWnDN6P3yZQ==', 'BP20', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-15T19:15:00.000Z", "subject": {"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T12:45:00.000Z"}', '2026-12-15 09:01:23+00', NULL, '2026-12-15 08:51:25+00', '2026-12-15 08:51:25+00'),
	('99ac33df-4189-4a5e-8d63-3873ca916f6e', 'c96c2a52-0209-4bb2-86ad-4495a4f3867a', 1, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 500.00, 0.00, 'bankily', 'RpPnLbSMJqClbnU9uP7/6gzcjeTXUqC18DX3iQrnkqL9smbSN9x8SQ==', 'BP21', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-15T17:30:00.000Z", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-15T11:00:00.000Z"}', '2026-12-15 09:01:26+00', NULL, '2026-12-15 08:51:28+00', '2026-12-15 08:51:28+00'),
	('e8274b23-3a63-41b7-a66f-49b5949bfa76', '1d893916-a095-4a70-9025-f28101f49fcd', 1, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 500.00, 0.00, 'bankily', 'Vt7xczEbQkq5wYfuOx5NBK8GLMiFTYUsbGojxrKtB/pwHF+1WnT18w==', 'BP22', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-21T14:30:00.000Z", "subject": {"kind": "booking", "seats": ["2A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-21T08:00:00.000Z"}', '2026-12-15 09:01:29+00', NULL, '2026-12-15 08:51:31+00', '2026-12-15 08:51:31+00'),
	('e6136327-f8c2-48fb-8918-d51740075f7c', 'cf6323dc-21f2-45ff-b24d-560ecd602a15', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 200.00, 'bankily', 'Yw5hWbHOH5+sb7AumbgPEMFaJIdizW1U/emrp6ne7/deFqvTFT9F0g==', 'BP24', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-21T14:30:00.000Z", "subject": {"kind": "booking", "seats": ["3A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-21T08:00:00.000Z"}', '2026-12-15 09:01:35+00', NULL, '2026-12-15 08:51:37+00', '2026-12-15 08:51:37+00'),
	('67a02881-4e77-4f2b-9f55-fcd17f4f0289', '7b8d12b5-ad0e-4aeb-be06-dbf4291c10c8', 1, 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 500.00, 0.00, 'masrvi', '0ifMC2K5LVFND1C1xPznQCzkRKtL0Ufn9XPaWOmqXeYJ1DAT3Bhigg==', 'masrvi-90b7c328-2334', 'initiated', NULL, 'http://127.0.0.1/pay/67a02881-4e77-4f2b-9f55-fcd17f4f0289/ilAmGsaxIU3xht3ksUaSH5jXsnYR7X8EFSpkOKZB0AA', false, true, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-26T14:30:00.000Z", "subject": {"kind": "booking", "seats": ["5A"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}, "startsAt": "2026-12-26T08:00:00.000Z"}', '2026-12-15 09:01:17+00', '2026-12-15 12:00:08+00', '2026-12-15 08:51:19+00', NULL),
	('963feef6-f568-4a06-afe1-3c637aae7c16', 'e18c9131-d58c-4fd6-bc5a-a5ffeb5d27b3', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 836.00, 0.00, 'click', 'agKBpPU7eXGTjiaDZeF5+xMURb8+O9S+Gz+QimirysXpcPrLHMZ7Hg==', 'click-a41c640c-10ce', 'succeeded', NULL, 'http://127.0.0.1/pay/963feef6-f568-4a06-afe1-3c637aae7c16/fnySKMsx47qPkmT8aachcrSPrQIr1fLH3e5746k85YE', false, false, '{"lines": [{"kind": "seats", "unitMRU": "835.5", "quantity": 1, "amountMRU": "836"}], "endsAt": "2026-12-20T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["5A"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-20T08:00:00.000Z"}', '2026-12-15 09:01:14+00', NULL, '2026-12-15 08:51:16+00', '2026-12-15 09:02:48+00'),
	('ad62f70f-68c3-45c7-b389-137be786355f', '4e910088-2462-4ae6-a1f5-723c07dce9ef', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 500.00, 'click', 'S7hotHMLME928/7W0Wg5NHNrZqnAtmfFWFvClLFLIN7+6PxHLfSdYg==', 'click-28f93c06-d1dc', 'refunded', NULL, 'http://127.0.0.1/pay/ad62f70f-68c3-45c7-b389-137be786355f/otpxf5j47FrRUXHPT-guKcz8pxLy8EvBxVwWaK7898Y', false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["8A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-15 09:01:11+00', NULL, '2026-12-15 08:51:13+00', '2026-12-15 09:02:47+00'),
	('5bab288a-c60e-416d-bd0f-a15c106c915a', '77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', 1, 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 7988.00, 0.00, 'bankily', '3wgYsA1bwfdo/oCPmYxyNV1Fc8IYVbZt8cFts1wvhpH6Vfc34fAgig==', 'BP25', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "days", "unitMRU": "3000", "quantity": 2, "amountMRU": "6000"}, {"kind": "driver", "unitMRU": "1000", "quantity": 2, "amountMRU": "2000"}, {"kind": "discount", "unitMRU": "-12", "quantity": 1, "amountMRU": "-12"}], "endsAt": "2026-12-24T09:00:00.000Z", "subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-22T09:00:00.000Z"}', '2026-12-15 09:12:59+00', NULL, '2026-12-15 09:02:59+00', '2026-12-15 09:02:59+00'),
	('ba5e94bf-b375-4231-b9e2-46f9e3d914fb', 'fa401bb2-94cf-4733-a038-de79946910a7', 1, 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 3000.00, 3000.00, 'bankily', 'dhR7OuNSA5EKFptG1nBJ2CqPXzyc8BPWZbcVBiQYRPHHVUkSgeEliA==', 'BP26', 'refunded', NULL, NULL, false, false, '{"lines": [{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}], "endsAt": "2026-12-26T09:00:00.000Z", "subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z"}', '2026-12-15 09:13:05+00', NULL, '2026-12-15 09:03:05+00', '2026-12-15 09:03:05+00'),
	('a7fb5312-baa8-4946-b81d-a5eb5a912741', '44b9a785-2570-4bd4-b84d-92654ba0ca04', 1, 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 3000.00, 3000.00, 'bankily', 'oe1TB0DPqNJOGSAtjpkL4WiAjXxKHjFTj30Aw3lCSePZczooaRz0lw==', 'BP27', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "days", "unitMRU": "3000", "quantity": 1, "amountMRU": "3000"}], "endsAt": "2026-12-26T09:00:00.000Z", "subject": {"city": "nouakchott", "kind": "rental", "vehicle": "Toyota Hilux", "provider": "Location Témoin"}, "startsAt": "2026-12-25T09:00:00.000Z"}', '2026-12-15 09:13:11+00', NULL, '2026-12-15 09:03:11+00', '2026-12-15 09:03:11+00'),
	('8dea2cd2-9fb5-4ca1-8e82-ee68701dcfb8', 'c7c6e2f4-94d3-4855-ba3c-730b79c791a0', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 1000.00, 1000.00, 'bankily', 'fMJZA8Ejnz+4Ymsg729HaXd5XrnhYY+KmIruciMi/6R6sO/damXdbw==', 'BP23', 'succeeded', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 2, "amountMRU": "1000"}], "endsAt": "2026-12-22T14:30:00.000Z", "subject": {"kind": "booking", "seats": ["2A", "2B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-22T08:00:00.000Z"}', '2026-12-15 09:01:32+00', NULL, '2026-12-15 08:51:34+00', '2026-12-15 08:51:34+00'),
	('bb2f2d87-60fc-45eb-afa3-dfe7434312af', 'd856c380-ec2d-44e1-9400-c6510ebca4b8', 2, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 480.00, 0.00, 'bankily', 'SVFtbS8MTuveT/Vilk1vWhv/DoU9VtW5BIBVJwCsjxFEZdA5nLBRdA==', NULL, 'failed', 'refused', NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}, {"kind": "discount", "unitMRU": "-20", "quantity": 1, "amountMRU": "-20"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["9A"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-15 11:55:09+00', NULL, '2026-12-15 11:45:11+00', NULL),
	('1bbd5b3b-5c35-4923-8d4c-bf48049e69bc', '12efa087-7dab-4973-a888-e1d92be121e2', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 0.00, 'bankily', '3429E7bJlaA5WhyWea6RzusdLth0sVp5ASVs3XdU/KsTxo5PwlTWUQ==', NULL, 'initiated', NULL, NULL, false, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-19T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["7B"], "destCity": "nouadhibou", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-19T07:00:00.000Z"}', '2026-12-15 12:08:27+00', '2026-12-15 11:58:40+00', '2026-12-15 11:58:29+00', NULL),
	('2dbb3461-728b-4155-ab62-e85dde19413f', 'e635cf9a-cb4e-4b82-93f6-6ec36e0351cf', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 836.00, 0.00, 'click', 'nWlRrnR6sbIYbAIuCfEMlgQmppJreaPIA4N/PcOGGYxKkx3JsNBVwg==', NULL, 'initiated', NULL, 'http://127.0.0.1/pay/2dbb3461-728b-4155-ab62-e85dde19413f/7QbS2NSlncUSc-S8gF4nVlhzQqbOuiFEXEQY01pknTI', false, false, '{"lines": [{"kind": "seats", "unitMRU": "835.5", "quantity": 1, "amountMRU": "836"}], "endsAt": "2026-12-20T13:30:00.000Z", "subject": {"kind": "booking", "seats": ["5B"], "destCity": "atar", "provider": "Transports Témoin", "originCity": "nouakchott"}, "startsAt": "2026-12-20T08:00:00.000Z"}', '2026-12-15 12:08:30+00', '2026-12-15 11:58:40+00', '2026-12-15 11:58:32+00', NULL),
	('19391613-14ce-42ed-b838-0f1310a06a3b', '35a45b5d-3073-4928-825f-f5a1037c9843', 1, 'd4eb5c30-61fd-4337-8036-d3646103c941', 500.00, 0.00, 'click', 'rRkDh7r7lpsfu2ll9+ncZfljFJ8chrqin9/TKJDwol2uQ3U7Wig1uQ==', NULL, 'initiated', NULL, 'http://127.0.0.1/pay/19391613-14ce-42ed-b838-0f1310a06a3b/vQrrWGWvAY5mQhgY4I-_vjgtA-DsCLndyz_iHPSGGEk', true, false, '{"lines": [{"kind": "seats", "unitMRU": "500", "quantity": 1, "amountMRU": "500"}], "endsAt": "2026-12-26T14:30:00.000Z", "subject": {"kind": "booking", "seats": ["6A"], "destCity": "nouakchott", "provider": "Transports Témoin", "originCity": "nouadhibou"}, "startsAt": "2026-12-26T08:00:00.000Z"}', '2026-12-15 12:08:33+00', '2026-12-15 11:58:41+00', '2026-12-15 11:58:35+00', NULL);
INSERT INTO public.photos VALUES
	('88348e97-5d61-490e-bae1-a8e6c6f39307', '114edffb-725c-4846-b20d-ca589443f2f4', NULL, '2026-12-14 06:00:39+00'),
	('a0bb089d-7913-4c12-a789-48e53606f33b', NULL, '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '2026-12-15 09:03:13+00');
INSERT INTO public.promotions VALUES
	('65d20b9f-4d2f-44be-b8f0-86a481dee65d', '{"ar": {"body": "أطار بـ 700 أوقية.", "title": "عرض"}, "en": {"body": "Atar for 700 MRU.", "title": "Offer"}, "fr": {"body": "Atar à 700 MRU.", "title": "Offre"}}', 7, '2026-12-15 09:03:20+00');
INSERT INTO public.refund_claims VALUES
	('95e48ac9-af1a-40f1-b755-2a181709989f', 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', '2026-12-15 09:20:29+00'),
	('1074b5c9-7bae-4929-abf3-06a723fabf00', 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', '2026-12-15 09:20:35+00'),
	('29d42db3-656a-4fb1-bf87-cf73d5194d04', 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', '2026-12-15 09:32:49+00'),
	('066cd994-7b86-4e7b-8b34-faab6c28a3b7', 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', '2026-12-15 09:33:07+00'),
	('385e69c4-02d6-46b8-a945-1cfdec3b14ef', 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', '2026-12-15 12:28:22+00');
INSERT INTO public.refunds VALUES
	('95e48ac9-af1a-40f1-b755-2a181709989f', '133dff84-4846-416e-939d-ddb26564e294', 250.00, 'support', 'Climatisation en panne', 'paid', 'OUT-1001', '2026-12-15 08:50:28+00', '2026-12-15 08:50:30+00'),
	('1074b5c9-7bae-4929-abf3-06a723fabf00', '6f116f1d-fce9-4460-8511-6945aa42bebc', 497.00, 'traveller_cancelled', NULL, 'paid', 'OUT-1002', '2026-12-15 08:50:34+00', '2026-12-15 08:50:36+00'),
	('385e69c4-02d6-46b8-a945-1cfdec3b14ef', '1557608d-a074-4b70-aadc-d55a8da68e80', 500.00, 'traveller_cancelled', NULL, 'owed', NULL, '2026-12-15 08:50:40+00', NULL),
	('d55999ee-405e-416b-a167-533181431f49', '8bd60d16-b441-4eef-9ea5-7c6c8da04d01', 500.00, 'paid_twice', NULL, 'owed', NULL, '2026-12-15 08:50:55+00', NULL),
	('f3da634f-9e09-43b6-9869-c58ac1c8d3bb', 'b511099f-b3df-49d4-b4bf-79f705cdefe0', 500.00, 'order_changed', NULL, 'owed', NULL, '2026-12-15 08:51:01+00', NULL),
	('99567d1c-9c2b-4c32-92bf-51a657bc8b79', 'e6136327-f8c2-48fb-8918-d51740075f7c', 200.00, 'support', NULL, 'owed', NULL, '2026-12-15 08:51:38+00', NULL),
	('29d42db3-656a-4fb1-bf87-cf73d5194d04', 'ad62f70f-68c3-45c7-b389-137be786355f', 500.00, 'paid_too_late', NULL, 'paid', 'OUT-1003', '2026-12-15 09:02:47+00', '2026-12-15 09:02:50+00'),
	('066cd994-7b86-4e7b-8b34-faab6c28a3b7', 'ba5e94bf-b375-4231-b9e2-46f9e3d914fb', 3000.00, 'traveller_cancelled', NULL, 'paid', 'OUT-1004', '2026-12-15 09:03:06+00', '2026-12-15 09:03:08+00'),
	('3cc25544-2d81-4721-b543-0b217a38f493', 'a7fb5312-baa8-4946-b81d-a5eb5a912741', 3000.00, 'provider_cancelled', NULL, 'owed', NULL, '2026-12-15 09:03:12+00', NULL),
	('0d949682-fcb3-4021-a4e3-bc8cdd2066e9', '8dea2cd2-9fb5-4ca1-8e82-ee68701dcfb8', 1000.00, 'provider_cancelled', NULL, 'owed', NULL, '2026-12-15 11:58:17+00', NULL);
INSERT INTO public.rentals VALUES
	('6a47bc63-8328-49ba-9103-edb2e895ec07', true, 'Chauffeur Témoin', 10000.00),
	('a98155ef-687b-40ce-bcad-e52918cced1f', false, NULL, 10000.00),
	('971419bc-cb34-4cc2-b02f-51b29e31b431', false, NULL, 10000.00),
	('0540a00b-cf04-452f-a39d-23f7c60fd618', false, NULL, 10000.00),
	('017375ed-f159-4f6a-954f-9865d67a5aad', false, NULL, 10000.00),
	('83f461f2-dfcf-49da-9f10-bfcf94d45f87', false, NULL, 10000.00),
	('77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', true, 'Chauffeur Témoin', 10000.00),
	('4b7eb3cc-0169-4bbc-8146-4e55c77243fb', false, NULL, 10000.00),
	('fa401bb2-94cf-4733-a038-de79946910a7', false, NULL, 10000.00),
	('44b9a785-2570-4bd4-b84d-92654ba0ca04', false, NULL, 10000.00),
	('de2d6e91-423b-4597-904b-0a3ca4196d28', false, NULL, 10000.00),
	('16b77aff-4403-466c-80f7-575854a6814b', false, NULL, 10000.00);
INSERT INTO public.reviews VALUES
	('0317f714-d75d-48f1-8a8b-be44a051fe4a', '8176aaa3-a722-44af-a542-5a7ceee35523', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 'carrier', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 4, 'Parti à l’heure.', '2026-12-14 15:40:11+00'),
	('68025e38-1972-4d7f-b8fb-d6ac4ff288a2', NULL, NULL, 'carrier', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 2, '', '2026-12-14 15:40:12+00'),
	('fe24fc33-de4e-4e9b-8747-f5cf6027f483', '6a47bc63-8328-49ba-9103-edb2e895ec07', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 'vehicle', '3e42528f-034d-4ca3-a705-916e1c17380c', '114edffb-725c-4846-b20d-ca589443f2f4', 5, 'Clean, and on time.', '2026-12-15 08:50:10+00');
INSERT INTO public.routes VALUES
	('fb6b2723-bd6a-47fc-8e08-610bd8891aa7', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'atar', 440),
	('10ec758a-7330-4ed6-a1d8-d6f0350caa1f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouadhibou', 'atar', 910),
	('bb5c687d-3aaa-42b6-94f9-b09e630ff586', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouadhibou', 'nouakchott', 470),
	('c9df70b8-e7e9-40f0-8a4b-401b32e6ac9f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'nouadhibou', 470);
INSERT INTO public.scans OVERRIDING SYSTEM VALUE VALUES
	('8176aaa3-a722-44af-a542-5a7ceee35523', 'b834924b-517b-4b31-87df-c68379bae8e7', 0, '{2A}', '8c64b270-8312-417b-8d81-e771e42fd394', '2026-12-14 08:30:09+00', 1),
	('ebaaedab-e752-499f-8396-387b7ff8fb07', '4451c806-06fa-4b32-8c43-61b559cd5928', 0, '{3A}', '8c64b270-8312-417b-8d81-e771e42fd394', '2026-12-14 08:30:10+00', 2),
	('c96c2a52-0209-4bb2-86ad-4495a4f3867a', '0f1bf3e6-267a-4856-be37-eca6223b0ff0', 0, '{2A}', '8c64b270-8312-417b-8d81-e771e42fd394', '2026-12-15 10:58:08+00', 3),
	('c1dd09da-68a5-4375-8cfd-691233eab421', 'e21497c6-c077-431b-9470-0468908bc180', 0, '{4A}', '8c64b270-8312-417b-8d81-e771e42fd394', '2026-12-15 10:58:09+00', 4),
	('667a81dd-6a5f-4868-afbf-58ef79123a83', '327bea56-d3e7-4125-b19a-809469cd866e', 1, '{2A,2B}', '8c64b270-8312-417b-8d81-e771e42fd394', '2026-12-15 11:58:10+00', 5),
	('0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', '95e0f30a-ac57-4605-9fe4-704fab02318f', 0, '{3A}', '8c64b270-8312-417b-8d81-e771e42fd394', '2026-12-15 11:58:12+00', 7),
	('0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', 'a3675111-7ccb-44fd-a40c-bc3c2d891718', 0, '{3A}', '8c64b270-8312-417b-8d81-e771e42fd394', '2026-12-15 11:58:13+00', 8);
INSERT INTO public.seat_claims VALUES
	('160d4865-bce7-4859-949d-f42dd607a75f', '3B', 'b9b589b9-4301-443b-bb4d-da254990d739', NULL, NULL),
	('160d4865-bce7-4859-949d-f42dd607a75f', '4B', 'b9b589b9-4301-443b-bb4d-da254990d739', NULL, NULL),
	('160d4865-bce7-4859-949d-f42dd607a75f', '4C', 'b9b589b9-4301-443b-bb4d-da254990d739', NULL, NULL),
	('5a632544-f515-45d5-a0c3-0233a17a6962', '2A', '8176aaa3-a722-44af-a542-5a7ceee35523', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('5a632544-f515-45d5-a0c3-0233a17a6962', '2B', '70ecefde-8ccc-434a-b9bc-b1c18108a338', 'd4eb5c30-61fd-4337-8036-d3646103c941', NULL),
	('5a632544-f515-45d5-a0c3-0233a17a6962', '3A', 'ebaaedab-e752-499f-8396-387b7ff8fb07', '90b6fe11-3158-4327-b1c8-1eec103f0e14', NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '3A', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '3B', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '4A', 'bb0d63d6-849e-464b-9b50-5f91e78a3a6b', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('958b6458-2c36-4624-9b9d-ac2996fc7520', '2A', '432cf40f-2ef5-4ddd-97b6-784155549736', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '2A', '2fb2c446-04e8-4617-be23-a776d49bf1ac', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '2B', '2fb2c446-04e8-4617-be23-a776d49bf1ac', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '3A', '15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '3B', '15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '3C', '15b6b85a-c131-4c32-a1a4-a2bb6cfb2449', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '5A', '2d3c9d62-a0b9-46be-a4c9-98b457ed716e', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '5B', '2d3c9d62-a0b9-46be-a4c9-98b457ed716e', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('7f2dc6dc-6f9d-4505-8d70-4e8140568468', '3A', '385c5861-e5d5-438d-ac3b-2186f209c4ed', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('7f2dc6dc-6f9d-4505-8d70-4e8140568468', '3B', '385c5861-e5d5-438d-ac3b-2186f209c4ed', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '7A', 'ca2f902c-bbbb-49f0-8afb-bafe4902e445', 'd4eb5c30-61fd-4337-8036-d3646103c941', NULL),
	('958b6458-2c36-4624-9b9d-ac2996fc7520', '4A', '16574205-bc37-4f10-a84b-2a1006cf905f', 'd4eb5c30-61fd-4337-8036-d3646103c941', NULL),
	('958b6458-2c36-4624-9b9d-ac2996fc7520', '4B', '16574205-bc37-4f10-a84b-2a1006cf905f', 'd4eb5c30-61fd-4337-8036-d3646103c941', NULL),
	('7f2dc6dc-6f9d-4505-8d70-4e8140568468', '5A', '03a7f253-ddaf-48fe-86ab-4d3fd6a454a3', 'd4eb5c30-61fd-4337-8036-d3646103c941', NULL),
	('eafac2ad-5c76-423c-bc30-7269d4051adc', '2A', '667a81dd-6a5f-4868-afbf-58ef79123a83', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('eafac2ad-5c76-423c-bc30-7269d4051adc', '2B', '667a81dd-6a5f-4868-afbf-58ef79123a83', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('eafac2ad-5c76-423c-bc30-7269d4051adc', '2C', '667a81dd-6a5f-4868-afbf-58ef79123a83', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('eafac2ad-5c76-423c-bc30-7269d4051adc', '3A', '0b0aab23-4467-418d-bb2f-3dd7c1b30dc9', 'd4eb5c30-61fd-4337-8036-d3646103c941', NULL),
	('fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', '2A', 'c96c2a52-0209-4bb2-86ad-4495a4f3867a', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('94be6bbd-b95b-461f-b5c5-988321c95bd4', '2A', '1d893916-a095-4a70-9025-f28101f49fcd', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '8A', 'a1d8871b-158a-4d7e-8a6e-96c51ad999df', NULL, NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '8B', 'a1d8871b-158a-4d7e-8a6e-96c51ad999df', NULL, NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '5A', 'e18c9131-d58c-4fd6-bc5a-a5ffeb5d27b3', 'd4eb5c30-61fd-4337-8036-d3646103c941', NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '6A', '989a0727-6b5f-4aa3-94fa-35fa27f97832', NULL, NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '6B', '989a0727-6b5f-4aa3-94fa-35fa27f97832', NULL, NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '6C', '989a0727-6b5f-4aa3-94fa-35fa27f97832', NULL, NULL),
	('fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', '4A', 'c1dd09da-68a5-4375-8cfd-691233eab421', NULL, NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '2A', 'faa6c7d3-3f42-49c4-8856-b13c3597bfc4', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '2026-12-15 12:08:23+00'),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '2B', 'faa6c7d3-3f42-49c4-8856-b13c3597bfc4', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '2026-12-15 12:08:23+00'),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '4A', '43003538-7633-4f09-92e2-c2a03ac55465', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '2026-12-15 12:08:25+00'),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '4B', '43003538-7633-4f09-92e2-c2a03ac55465', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '2026-12-15 12:08:25+00'),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', '7B', '12efa087-7dab-4973-a888-e1d92be121e2', 'd4eb5c30-61fd-4337-8036-d3646103c941', '2026-12-15 12:08:27+00'),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', '5B', 'e635cf9a-cb4e-4b82-93f6-6ec36e0351cf', 'd4eb5c30-61fd-4337-8036-d3646103c941', '2026-12-15 12:08:30+00'),
	('958b6458-2c36-4624-9b9d-ac2996fc7520', '6A', '35a45b5d-3073-4928-825f-f5a1037c9843', 'd4eb5c30-61fd-4337-8036-d3646103c941', '2026-12-15 12:08:33+00');
INSERT INTO public.sessions VALUES
	('851015c1-7b72-4966-9e1b-05132f9a3bf4', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 9, '2026-12-14 06:00:02+00'),
	('44d15ae4-d732-4132-951b-e9f5ce4eb1b9', 'd4eb5c30-61fd-4337-8036-d3646103c941', 9, '2026-12-14 06:00:05+00'),
	('a38663fc-8d47-464b-84f4-d62e91e5ab36', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 9, '2026-12-14 06:00:08+00'),
	('5b9bc6fd-8e63-424e-b3fc-7121d57da9ee', '0193e856-895f-46e9-9962-22eec9e5958d', 9, '2026-12-14 06:00:14+00'),
	('480a6562-1cf6-496a-8d41-fc90c2713cbf', '8c64b270-8312-417b-8d81-e771e42fd394', 9, '2026-12-14 06:00:17+00'),
	('0d5f97d3-5f8b-458c-b697-3191a59d8281', '5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', 9, '2026-12-14 06:00:20+00'),
	('ab32f4ad-67b4-440d-8b5b-f8735736f812', 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', 9, '2026-12-14 06:00:23+00'),
	('67fd3935-4e04-4c10-9a94-4534b697808f', 'e2c1a83f-d23e-4189-9547-9ac33127755b', 9, '2026-12-14 06:00:26+00');
INSERT INTO public.sign_in_attempts VALUES
	('+22246100066', '4t10OT_X33KcjUQ1-VWgPhXVIFwFw7K8GUMnFuQH2_w', '2026-12-15 12:03:15+00', '["2026-12-15T11:58:15.000Z"]', 0, NULL, '2026-12-15 11:58:15+00');
INSERT INTO public.support_messages OVERRIDING SYSTEM VALUE VALUES
	('6f973252-b9ea-4eb3-b27e-7128d8e0e6eb', 2, 'bda5b854-0930-4c33-b071-e0bc53c52c7f', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', false, 'Voici mon reçu.', 'a0bb089d-7913-4c12-a789-48e53606f33b', '2026-12-15 09:03:14+00'),
	('03b58540-77b7-4905-8706-911b58a31c01', 3, 'bda5b854-0930-4c33-b071-e0bc53c52c7f', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', false, 'Merci de vérifier.', NULL, '2026-12-15 09:03:15+00'),
	('fbf72f3d-241d-4b92-9165-379fa3da38bb', 4, 'bda5b854-0930-4c33-b071-e0bc53c52c7f', 'f46e0b5f-bf95-4b26-83ab-d52cee674cde', true, 'Le remboursement est parti.', NULL, '2026-12-15 09:03:16+00'),
	('4ebd295e-89c8-4b21-964b-0ad730798b83', 5, '82370f7a-ea78-46ac-bdcd-0e24fda965a2', 'd4eb5c30-61fd-4337-8036-d3646103c941', false, 'دفعت مرتين', NULL, '2026-12-15 09:03:17+00'),
	('f4623e52-8bc6-4400-8441-2ce4a0e541cf', 6, 'c407c611-0d67-431b-8089-f9b3fba58a04', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', false, 'Is a deposit needed?', NULL, '2026-12-15 09:03:18+00');
INSERT INTO public.support_threads VALUES
	('bda5b854-0930-4c33-b071-e0bc53c52c7f', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', '2d3c9d62-a0b9-46be-a4c9-98b457ed716e', NULL, 'answered', '2026-12-15 09:03:16+00', '2026-12-15 09:03:14+00'),
	('82370f7a-ea78-46ac-bdcd-0e24fda965a2', 'd4eb5c30-61fd-4337-8036-d3646103c941', 'ca2f902c-bbbb-49f0-8afb-bafe4902e445', '8bd60d16-b441-4eef-9ea5-7c6c8da04d01', 'open', '2026-12-15 09:03:17+00', '2026-12-15 09:03:17+00'),
	('c407c611-0d67-431b-8089-f9b3fba58a04', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', NULL, NULL, 'closed', '2026-12-15 09:03:19+00', '2026-12-15 09:03:18+00');
INSERT INTO public.trips VALUES
	('7f2dc6dc-6f9d-4505-8d70-4e8140568468', 'c9df70b8-e7e9-40f0-8a4b-401b32e6ac9f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'nouadhibou', '2026-12-15 20:00:00+00', 390, 500.00, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Carrefour Madrid', 'scheduled', NULL, NULL),
	('6acf4129-e20e-4fff-9c65-953b0259d85d', 'c9df70b8-e7e9-40f0-8a4b-401b32e6ac9f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'nouadhibou', '2026-12-19 07:00:00+00', 390, 500.00, '{"cols": 5, "rows": 11, "blocked": ["1A", "1B", "1D", "1E", "1C", "2C", "3C", "4C", "5C", "6C", "7C", "8C", "9C", "10C"]}', 41, '[{"lat": 18, "lng": -16}, {"lat": 18.2, "lng": -16}, {"lat": 18.1, "lng": -15.8}]', 100.00, 'coach', '{}', 'Carrefour Madrid', 'scheduled', NULL, NULL),
	('c3196e72-67f2-4ae5-894e-c563337fda7b', 'fb6b2723-bd6a-47fc-8e08-610bd8891aa7', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'atar', '2026-12-20 08:00:00+00', 330, 835.50, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Carrefour Madrid', 'scheduled', NULL, NULL),
	('79873394-ac6b-412a-bed8-03eeeb167321', '10ec758a-7330-4ed6-a1d8-d6f0350caa1f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouadhibou', 'atar', '2026-12-23 08:00:00+00', 390, 500.00, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Boulevard Médian', 'scheduled', NULL, NULL),
	('958b6458-2c36-4624-9b9d-ac2996fc7520', 'bb5c687d-3aaa-42b6-94f9-b09e630ff586', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouadhibou', 'nouakchott', '2026-12-26 08:00:00+00', 390, 500.00, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Boulevard Médian', 'scheduled', NULL, NULL),
	('160d4865-bce7-4859-949d-f42dd607a75f', 'c9df70b8-e7e9-40f0-8a4b-401b32e6ac9f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'nouadhibou', '2026-12-16 18:00:00+00', 390, 500.00, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Carrefour Madrid', 'scheduled', NULL, NULL),
	('5a632544-f515-45d5-a0c3-0233a17a6962', 'c9df70b8-e7e9-40f0-8a4b-401b32e6ac9f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'nouadhibou', '2026-12-14 09:00:00+00', 390, 500.00, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Carrefour Madrid', 'arrived', '2026-12-14 09:05:10+00', '2026-12-14 15:40:10+00'),
	('fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', 'c9df70b8-e7e9-40f0-8a4b-401b32e6ac9f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'nouadhibou', '2026-12-15 11:00:00+00', 390, 500.00, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Carrefour Madrid', 'en_route', '2026-12-15 10:58:11+00', NULL),
	('eafac2ad-5c76-423c-bc30-7269d4051adc', 'c9df70b8-e7e9-40f0-8a4b-401b32e6ac9f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'nouadhibou', '2026-12-15 12:45:00+00', 390, 500.00, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Carrefour Madrid', 'boarding', NULL, NULL),
	('94be6bbd-b95b-461f-b5c5-988321c95bd4', 'c9df70b8-e7e9-40f0-8a4b-401b32e6ac9f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'nouadhibou', '2026-12-21 11:00:00+00', 390, 500.00, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Carrefour Madrid', 'scheduled', NULL, NULL),
	('6b492a5b-c15c-4b79-86cf-9b8890e40e02', 'c9df70b8-e7e9-40f0-8a4b-401b32e6ac9f', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', 'nouakchott', 'nouadhibou', '2026-12-22 08:00:00+00', 390, 500.00, '{"cols": 4, "rows": 6, "blocked": ["1A"]}', 23, NULL, 0.00, 'minibus', '{}', 'Carrefour Madrid', 'cancelled', NULL, NULL);
INSERT INTO public.unpaid_holds VALUES
	('d856c380-ec2d-44e1-9400-c6510ebca4b8', '5b94fdd5-3754-4120-b75b-fb87a1720eb2', 10, '2026-12-15 11:45:09+00'),
	('6a446368-8252-4142-a73e-b61f32b50f89', 'b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', 10, '2026-12-15 11:45:12+00');
INSERT INTO public.users VALUES
	('5b94fdd5-3754-4120-b75b-fb87a1720eb2', '+22246100001', 'Voyageuse Témoin', 'fr', '{traveller}', NULL, '{"trip": true, "promo": true, "rental": true}', NULL, '2026-12-14 06:00:02+00'),
	('d4eb5c30-61fd-4337-8036-d3646103c941', '+22246100002', 'مسافر تجريبي', 'ar', '{traveller}', NULL, '{"trip": true, "promo": false, "rental": true}', NULL, '2026-12-14 06:00:05+00'),
	('b1e60681-858e-4a5e-bfc6-b09bbd5a8cd2', '+22246100003', 'Sample Renter', 'en', '{traveller}', NULL, '{"trip": true, "promo": true, "rental": true}', NULL, '2026-12-14 06:00:08+00'),
	('8c64b270-8312-417b-8d81-e771e42fd394', '+22226100001', 'Guichet Témoin', 'fr', '{traveller,carrier_staff}', 'd6b23245-d608-4c7a-a1d7-9a06cf4f9343', '{"trip": true, "promo": true, "rental": true}', NULL, '2026-12-14 06:00:17+00'),
	('5157e3d2-7f50-4d67-93b9-07cad3b8dd8b', '+22236100001', 'Agence Témoin', 'fr', '{traveller,agency_staff}', '114edffb-725c-4846-b20d-ca589443f2f4', '{"trip": true, "promo": true, "rental": true}', NULL, '2026-12-14 06:00:20+00'),
	('f46e0b5f-bf95-4b26-83ab-d52cee674cde', '+22246100008', 'Agent Un', 'fr', '{traveller,support}', NULL, '{"trip": true, "promo": true, "rental": true}', NULL, '2026-12-14 06:00:23+00'),
	('e2c1a83f-d23e-4189-9547-9ac33127755b', '+22246100009', 'Agent Deux', 'fr', '{traveller,support}', NULL, '{"trip": true, "promo": true, "rental": true}', NULL, '2026-12-14 06:00:26+00'),
	('90b6fe11-3158-4327-b1c8-1eec103f0e14', NULL, '', 'fr', '{}', NULL, '{"trip": true, "promo": true, "rental": true}', '2026-12-14 15:40:15+00', '2026-12-14 06:00:11+00'),
	('0193e856-895f-46e9-9962-22eec9e5958d', '+22246100005', 'Compte Partant', 'fr', '{traveller}', NULL, '{"trip": true, "promo": true, "rental": true}', '2026-12-14 15:40:17+00', '2026-12-14 06:00:14+00');
INSERT INTO public.vehicle_blocks VALUES
	('5f6f0cb9-5a7d-40c1-9148-5de849e0c864', '3e42528f-034d-4ca3-a705-916e1c17380c', 'nouakchott', '2027-01-02 08:00:00+00', '2027-01-05 08:00:00+00', NULL, NULL),
	('7f8ab7f1-90b9-4900-9623-8c36a0c7f27c', '3c45f93b-b9bd-4fd2-9451-e73a9e10a167', 'nouakchott', '2026-12-14 09:00:00+00', '2026-12-17 09:00:00+00', 'a98155ef-687b-40ce-bcad-e52918cced1f', NULL),
	('66dd7966-613e-4ec0-81fc-f043a1d5ccab', '0eea77f4-7e12-4478-9ad0-18ef4f92b8a7', 'nouakchott', '2026-12-14 09:00:00+00', '2026-12-15 09:00:00+00', '971419bc-cb34-4cc2-b02f-51b29e31b431', NULL),
	('35b305ac-8194-49c6-98fb-078fc4560527', '9e1dd25e-e8ad-4182-8737-51504a1484db', 'nouadhibou', '2026-12-19 15:00:00+00', '2026-12-21 15:00:00+00', '83f461f2-dfcf-49da-9f10-bfcf94d45f87', NULL),
	('ff070a1b-de7f-4cda-9fce-d40ee320b094', '3e42528f-034d-4ca3-a705-916e1c17380c', 'nouakchott', '2026-12-22 09:00:00+00', '2026-12-24 09:00:00+00', '77e2fc32-4ad0-4e0c-b0d7-bd1253e4501b', NULL),
	('3f765f14-89f2-42a1-bcda-a9af2b671a9e', '3c45f93b-b9bd-4fd2-9451-e73a9e10a167', 'nouakchott', '2026-12-27 09:00:00+00', '2026-12-28 09:00:00+00', 'de2d6e91-423b-4597-904b-0a3ca4196d28', '2026-12-15 13:58:20+00'),
	('52076590-ba42-4043-a526-e41498f4540f', '3e42528f-034d-4ca3-a705-916e1c17380c', 'nouakchott', '2026-12-27 09:00:00+00', '2026-12-29 09:00:00+00', '16b77aff-4403-466c-80f7-575854a6814b', '2026-12-15 13:58:21+00');
INSERT INTO public.vehicle_positions VALUES
	('fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', '2026-12-15 11:58:08+00', 18.612, -16.032, 82),
	('fbe7b3e8-eb0e-4d72-84de-dbbbdcf63d5c', '2026-12-15 11:57:00+00', 18.6, -16.03, 80);
INSERT INTO public.vehicles VALUES
	('3c45f93b-b9bd-4fd2-9451-e73a9e10a167', '114edffb-725c-4846-b20d-ca589443f2f4', 'nouakchott', 'car', 'Toyota', 'toyota', 'Corolla', 'corolla', 2022, 'manual', 'petrol', 5, '{}', '', 1250.50, 1000.00, 'both', 10000.00, false, false, 0, 0, DEFAULT, '42e7b74f-e72c-4f4b-818a-696f25eacc09', '2026-12-14 06:00:41+00'),
	('9e1dd25e-e8ad-4182-8737-51504a1484db', '114edffb-725c-4846-b20d-ca589443f2f4', 'nouadhibou', '4x4', 'Toyota', 'toyota', 'Prado', 'prado', 2022, 'manual', 'diesel', 5, '{}', '', 3000.00, 1000.00, 'both', 10000.00, true, false, 0, 0, DEFAULT, '11b1d320-99a6-4f1a-a1b7-f5f2023c67b2', '2026-12-14 06:00:42+00'),
	('0eea77f4-7e12-4478-9ad0-18ef4f92b8a7', '114edffb-725c-4846-b20d-ca589443f2f4', 'nouakchott', 'van', 'Toyota', 'toyota', 'HiAce', 'hiace', 2022, 'manual', 'diesel', 14, '{}', '', 3000.00, 1000.00, 'both', 10000.00, false, false, 0, 0, DEFAULT, '4081aef3-ccd3-4758-8055-71cd86d9f65c', '2026-12-14 06:00:43+00'),
	('db5b62e4-d8b8-40c6-b013-f6de39c35c89', '114edffb-725c-4846-b20d-ca589443f2f4', 'nouakchott', '4x4', 'Toyota', 'toyota', 'Hilux', 'hilux', 2009, 'manual', 'diesel', 5, '{}', '', 3000.00, 1000.00, 'both', 10000.00, false, true, 0, 0, DEFAULT, '0eed725f-6810-4dc9-a279-d46bee32f843', '2026-12-14 06:00:44+00'),
	('3e42528f-034d-4ca3-a705-916e1c17380c', '114edffb-725c-4846-b20d-ca589443f2f4', 'nouakchott', '4x4', 'Toyota', 'toyota', 'Hilux', 'hilux', 2022, 'manual', 'diesel', 5, '{88348e97-5d61-490e-bae1-a8e6c6f39307}', 'Deux roues de secours.', 3000.00, 1000.00, 'both', 10000.00, false, false, 5, 1, DEFAULT, '546b68c8-4a52-4fca-9f10-605d6e74ae37', '2026-12-14 06:00:40+00');
SELECT pg_catalog.setval('public.audit_log_id_seq', 179, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 10, true);
SELECT pg_catalog.setval('public.scans_received_seq', 8, true);
SELECT pg_catalog.setval('public.support_messages_position_seq', 6, true);
ALTER TABLE ONLY pgboss.archive
    ADD CONSTRAINT archive_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.job
    ADD CONSTRAINT job_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4
    ADD CONSTRAINT j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c
    ADD CONSTRAINT je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.queue
    ADD CONSTRAINT queue_pkey PRIMARY KEY (name);
ALTER TABLE ONLY pgboss.schedule
    ADD CONSTRAINT schedule_pkey PRIMARY KEY (name);
ALTER TABLE ONLY pgboss.subscription
    ADD CONSTRAINT subscription_pkey PRIMARY KEY (event, name);
ALTER TABLE ONLY pgboss.version
    ADD CONSTRAINT version_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.audit_log
    ADD CONSTRAINT audit_log_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_code_key UNIQUE (code);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.catalogue_revisions
    ADD CONSTRAINT catalogue_revisions_pkey PRIMARY KEY (city);
ALTER TABLE ONLY public.counter_sales
    ADD CONSTRAINT counter_sales_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.departure_reminders
    ADD CONSTRAINT departure_reminders_pkey PRIMARY KEY (order_id, starts_at);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.installation
    ADD CONSTRAINT installation_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.journey_links
    ADD CONSTRAINT journey_links_pkey PRIMARY KEY (order_id);
ALTER TABLE ONLY public.loyalty_entries
    ADD CONSTRAINT loyalty_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notified_debits
    ADD CONSTRAINT notified_debits_pkey PRIMARY KEY (payment_id, reference);
ALTER TABLE ONLY public.vehicle_blocks
    ADD CONSTRAINT one_use_at_a_time EXCLUDE USING gist (vehicle_id WITH =, tstzrange(starts_at, ends_at) WITH &&);
ALTER TABLE ONLY public.order_closures
    ADD CONSTRAINT order_closures_pkey PRIMARY KEY (order_id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.organizations
    ADD CONSTRAINT organizations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.promotions
    ADD CONSTRAINT promotions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.refund_claims
    ADD CONSTRAINT refund_claims_pkey PRIMARY KEY (refund_id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT rentals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_order_id_key UNIQUE (order_id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_carrier_id_origin_city_dest_city_key UNIQUE (carrier_id, origin_city, dest_city);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.scans
    ADD CONSTRAINT scans_pkey PRIMARY KEY (booking_id, id);
ALTER TABLE ONLY public.seat_claims
    ADD CONSTRAINT seat_claims_pkey PRIMARY KEY (trip_id, seat) INCLUDE (booking_id, user_id, expires_at);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_attempts
    ADD CONSTRAINT sign_in_attempts_pkey PRIMARY KEY (phone);
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.support_threads
    ADD CONSTRAINT support_threads_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.unpaid_holds
    ADD CONSTRAINT unpaid_holds_pkey PRIMARY KEY (order_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.vehicle_blocks
    ADD CONSTRAINT vehicle_blocks_order_id_key UNIQUE (order_id);
ALTER TABLE ONLY public.vehicle_blocks
    ADD CONSTRAINT vehicle_blocks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.vehicle_positions
    ADD CONSTRAINT vehicle_positions_pkey PRIMARY KEY (trip_id, recorded_at);
ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT vehicles_city_id_key UNIQUE (city, id);
ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT vehicles_pkey PRIMARY KEY (id);
CREATE INDEX archive_i1 ON pgboss.archive USING btree (archived_on);
CREATE UNIQUE INDEX j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4_i1 ON pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4_i2 ON pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4_i3 ON pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4 USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4_i4 ON pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4 USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4_i5 ON pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4 USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c_i1 ON pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c_i2 ON pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c_i3 ON pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c_i4 ON pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c_i5 ON pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE INDEX audit_log_by_target ON public.audit_log USING btree (target_id);
CREATE INDEX bookings_by_trip ON public.bookings USING btree (trip_id);
CREATE INDEX counter_sales_by_carrier ON public.counter_sales USING btree (carrier_id) WHERE (refunded_at IS NULL);
CREATE INDEX counter_sales_by_phone ON public.counter_sales USING btree (phone) WHERE (phone IS NOT NULL);
CREATE INDEX journey_links_by_journey ON public.journey_links USING btree (journey_id);
CREATE INDEX loyalty_entries_by_user ON public.loyalty_entries USING btree (user_id) INCLUDE (points);
CREATE INDEX notifications_by_user ON public.notifications USING btree (user_id, created_at, id);
CREATE UNIQUE INDEX one_payment_under_way ON public.payments USING btree (order_id) WHERE ((status = 'initiated'::text) AND (NOT abandoned));
CREATE UNIQUE INDEX one_unpaid_booking_per_trip ON public.orders USING btree (inventory_id, user_id) WHERE ((kind = 'booking'::text) AND (status = 'pending_payment'::text));
CREATE INDEX open_rentals_by_agency ON public.orders USING btree (organization_id, starts_at, id) WHERE ((kind = 'rental'::text) AND (status = ANY (ARRAY['requested'::text, 'pending_payment'::text, 'confirmed'::text, 'active'::text])));
CREATE INDEX open_trips_by_departure ON public.trips USING btree (depart_at) WHERE (status = ANY (ARRAY['scheduled'::text, 'boarding'::text, 'en_route'::text]));
CREATE INDEX orders_by_inventory ON public.orders USING btree (inventory_id);
CREATE INDEX orders_by_user ON public.orders USING btree (user_id, created_at, id);
CREATE INDEX payments_by_order ON public.payments USING btree (order_id);
CREATE INDEX payments_by_reference ON public.payments USING btree (upper(provider_ref)) WHERE (provider_ref IS NOT NULL);
CREATE INDEX payments_by_user ON public.payments USING btree (user_id, created_at, id);
CREATE INDEX payments_to_check ON public.payments USING btree (next_check_at) WHERE (next_check_at IS NOT NULL);
CREATE INDEX payments_to_review ON public.payments USING btree (created_at) WHERE needs_review;
CREATE INDEX photos_by_user ON public.photos USING btree (user_id) WHERE (user_id IS NOT NULL);
CREATE INDEX refunds_by_payment ON public.refunds USING btree (payment_id);
CREATE INDEX refunds_by_reference ON public.refunds USING btree (upper(reference)) WHERE (reference IS NOT NULL);
CREATE INDEX refunds_owed ON public.refunds USING btree (created_at) WHERE (status = 'owed'::text);
CREATE INDEX rentals_by_agency ON public.orders USING btree (organization_id, created_at, id) WHERE (kind = 'rental'::text);
CREATE INDEX reviews_by_author ON public.reviews USING btree (user_id) WHERE (user_id IS NOT NULL);
CREATE INDEX reviews_by_target ON public.reviews USING btree (target_id, created_at, id) INCLUDE (stars);
CREATE INDEX seat_claims_by_booking ON public.seat_claims USING btree (booking_id);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE INDEX sign_in_attempts_by_age ON public.sign_in_attempts USING btree (touched_at);
CREATE INDEX support_messages_by_photo ON public.support_messages USING btree (photo_id) WHERE (photo_id IS NOT NULL);
CREATE INDEX support_messages_by_thread ON public.support_messages USING btree (thread_id, "position");
CREATE INDEX support_threads_by_order ON public.support_threads USING btree (order_id) WHERE (order_id IS NOT NULL);
CREATE INDEX support_threads_by_status ON public.support_threads USING btree (status, status_since, id);
CREATE INDEX support_threads_by_user ON public.support_threads USING btree (user_id);
CREATE INDEX tickets_by_departure ON public.orders USING btree (starts_at) WHERE ((kind = 'booking'::text) AND (status = 'confirmed'::text));
CREATE INDEX trips_by_carrier ON public.trips USING btree (carrier_id, depart_at) INCLUDE (origin_city, dest_city, fare_mru, status, departed_at);
CREATE INDEX trips_by_route ON public.trips USING btree (route_id, depart_at);
CREATE INDEX trips_by_towns ON public.trips USING btree (origin_city, dest_city, depart_at);
CREATE INDEX unpaid_holds_by_age ON public.unpaid_holds USING btree (created_at);
CREATE INDEX unpaid_holds_by_user ON public.unpaid_holds USING btree (user_id, created_at);
CREATE INDEX unpaid_orders_by_deadline ON public.orders USING btree (expires_at) WHERE (expires_at IS NOT NULL);
CREATE INDEX unpaid_orders_by_inventory ON public.orders USING btree (inventory_id, expires_at) WHERE (expires_at IS NOT NULL);
CREATE INDEX unpaid_orders_by_user ON public.orders USING btree (user_id) WHERE (expires_at IS NOT NULL);
CREATE INDEX unread_notifications ON public.notifications USING btree (user_id) WHERE (read_at IS NULL);
CREATE INDEX users_awaiting_deletion ON public.users USING btree (deletion_requested_at, id) WHERE ((deletion_requested_at IS NOT NULL) AND (phone IS NOT NULL));
CREATE INDEX users_by_organization ON public.users USING btree (org_id) WHERE (org_id IS NOT NULL);
CREATE INDEX users_taking_promotions ON public.users USING btree (id) WHERE ((notif_prefs ->> 'promo'::text) = 'true'::text);
CREATE INDEX vehicle_blocks_by_town ON public.vehicle_blocks USING gist (city, tstzrange(starts_at, ends_at)) INCLUDE (starts_at, ends_at, vehicle_id, expires_at);
CREATE INDEX vehicle_blocks_by_vehicle ON public.vehicle_blocks USING btree (vehicle_id, ends_at);
CREATE INDEX vehicles_by_agency ON public.vehicles USING btree (agency_id, created_at, id);
CREATE INDEX vehicles_on_offer ON public.vehicles USING btree (city, version) INCLUDE (id) WHERE (NOT retired);
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c_pkey;
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON public.audit_log FOR EACH ROW EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON public.loyalty_entries FOR EACH ROW EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER rate_organizations AFTER INSERT ON public.reviews REFERENCING NEW TABLE AS new_reviews FOR EACH STATEMENT EXECUTE FUNCTION public.rate_organizations();
CREATE TRIGGER rate_vehicles AFTER INSERT ON public.reviews REFERENCING NEW TABLE AS new_reviews FOR EACH STATEMENT EXECUTE FUNCTION public.rate_vehicles();
CREATE TRIGGER renew_version BEFORE UPDATE ON public.vehicles FOR EACH ROW EXECUTE FUNCTION public.renew_version();
CREATE TRIGGER revise_on_delete AFTER DELETE ON public.vehicles REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.revise_for_vehicles();
CREATE TRIGGER revise_on_insert AFTER INSERT ON public.vehicles REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.revise_for_vehicles();
CREATE TRIGGER revise_on_rename AFTER UPDATE OF name ON public.organizations FOR EACH ROW EXECUTE FUNCTION public.revise_for_agency();
CREATE TRIGGER revise_on_update AFTER UPDATE ON public.vehicles REFERENCING OLD TABLE AS former NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.revise_for_vehicles();
ALTER TABLE ONLY pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j47110187e0e1a46c8ed0816cb5c24e50cd5d013ec854c122fdbfc4e4
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.je24fb82570aa30fb2026810060295dc532848883ac75e76e60c2df0c
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.queue
    ADD CONSTRAINT queue_dead_letter_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name);
ALTER TABLE ONLY pgboss.schedule
    ADD CONSTRAINT schedule_name_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE CASCADE;
ALTER TABLE ONLY pgboss.subscription
    ADD CONSTRAINT subscription_name_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE CASCADE;
ALTER TABLE ONLY public.audit_log
    ADD CONSTRAINT audit_log_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_id_fkey FOREIGN KEY (id) REFERENCES public.orders(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.counter_sales
    ADD CONSTRAINT counter_sales_carrier_id_fkey FOREIGN KEY (carrier_id) REFERENCES public.organizations(id);
ALTER TABLE ONLY public.counter_sales
    ADD CONSTRAINT counter_sales_id_fkey FOREIGN KEY (id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.departure_reminders
    ADD CONSTRAINT departure_reminders_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.journey_links
    ADD CONSTRAINT journey_links_next_trip_id_fkey FOREIGN KEY (next_trip_id) REFERENCES public.trips(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.journey_links
    ADD CONSTRAINT journey_links_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.loyalty_entries
    ADD CONSTRAINT loyalty_entries_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notified_debits
    ADD CONSTRAINT notified_debits_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.order_closures
    ADD CONSTRAINT order_closures_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_organization_id_fkey FOREIGN KEY (organization_id) REFERENCES public.organizations(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_agency_id_fkey FOREIGN KEY (agency_id) REFERENCES public.organizations(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.refund_claims
    ADD CONSTRAINT refund_claims_agent_id_fkey FOREIGN KEY (agent_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.refund_claims
    ADD CONSTRAINT refund_claims_refund_id_fkey FOREIGN KEY (refund_id) REFERENCES public.refunds(id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT rentals_id_fkey FOREIGN KEY (id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_organization_id_fkey FOREIGN KEY (organization_id) REFERENCES public.organizations(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_carrier_id_fkey FOREIGN KEY (carrier_id) REFERENCES public.organizations(id);
ALTER TABLE ONLY public.scans
    ADD CONSTRAINT scans_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id);
ALTER TABLE ONLY public.scans
    ADD CONSTRAINT scans_scanned_by_fkey FOREIGN KEY (scanned_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.seat_claims
    ADD CONSTRAINT seat_claims_booking_id_fkey FOREIGN KEY (booking_id) REFERENCES public.bookings(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.seat_claims
    ADD CONSTRAINT seat_claims_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.support_threads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.support_threads
    ADD CONSTRAINT support_threads_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.support_threads
    ADD CONSTRAINT support_threads_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.support_threads
    ADD CONSTRAINT support_threads_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_carrier_id_fkey FOREIGN KEY (carrier_id) REFERENCES public.organizations(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_route_id_fkey FOREIGN KEY (route_id) REFERENCES public.routes(id);
ALTER TABLE ONLY public.unpaid_holds
    ADD CONSTRAINT unpaid_holds_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organizations(id);
ALTER TABLE ONLY public.vehicle_blocks
    ADD CONSTRAINT vehicle_blocks_city_vehicle_id_fkey FOREIGN KEY (city, vehicle_id) REFERENCES public.vehicles(city, id) ON UPDATE CASCADE;
ALTER TABLE ONLY public.vehicle_blocks
    ADD CONSTRAINT vehicle_blocks_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.vehicle_positions
    ADD CONSTRAINT vehicle_positions_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT vehicles_agency_id_fkey FOREIGN KEY (agency_id) REFERENCES public.organizations(id);
