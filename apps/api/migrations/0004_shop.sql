CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '%', TG_ARGV[0] USING ERRCODE = 'restrict_violation', CONSTRAINT = TG_NAME;
END $$;
--> statement-breakpoint
-- A depth of 0 is a plain statement, as opposed to one that the ledger's trigger runs.
CREATE TRIGGER users_balance_follows_ledger BEFORE UPDATE OF balance, ledger_length ON users FOR EACH ROW
WHEN (pg_trigger_depth() = 0 AND (NEW.balance, NEW.ledger_length) <> (OLD.balance, OLD.ledger_length))
EXECUTE FUNCTION refuse_change('A balance moves only with a ledger row');
--> statement-breakpoint
CREATE TRIGGER users_start_without_chips BEFORE INSERT ON users FOR EACH ROW
WHEN (NEW.balance <> 0 OR NEW.ledger_length <> 0)
EXECUTE FUNCTION refuse_change('A balance moves only with a ledger row');
--> statement-breakpoint
CREATE TRIGGER rewards_stock_follows_sales BEFORE UPDATE OF stock, supplied ON rewards FOR EACH ROW
WHEN (pg_trigger_depth() = 0 AND NEW.supplied - NEW.stock <> OLD.supplied - OLD.stock)
EXECUTE FUNCTION refuse_change('A restock moves stock and supplied by the same amount');
--> statement-breakpoint
CREATE TRIGGER rewards_start_unsold BEFORE INSERT ON rewards FOR EACH ROW
WHEN (NEW.stock <> NEW.supplied)
EXECUTE FUNCTION refuse_change('A new reward has all that was supplied in stock');
--> statement-breakpoint
CREATE TRIGGER redemptions_close_once BEFORE UPDATE ON redemptions FOR EACH ROW
WHEN (
  (NEW.id, NEW.user_id, NEW.reward_id, NEW.cost, NEW.code) <> (OLD.id, OLD.user_id, OLD.reward_id, OLD.cost, OLD.code)
  OR (OLD.status <> 'issued' AND NEW.status <> OLD.status)
)
EXECUTE FUNCTION refuse_change('A redemption keeps its terms, and is fulfilled or cancelled once');
--> statement-breakpoint
CREATE TRIGGER redemptions_stay BEFORE DELETE OR TRUNCATE ON redemptions FOR EACH STATEMENT
EXECUTE FUNCTION refuse_change('Redemptions are never deleted');
--> statement-breakpoint
CREATE FUNCTION redemptions_move_stock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rewards SET stock = stock + TG_ARGV[0]::integer WHERE id = NEW.reward_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER redemptions_take_stock AFTER INSERT ON redemptions FOR EACH ROW
WHEN (NEW.status <> 'cancelled')
EXECUTE FUNCTION redemptions_move_stock('-1');
--> statement-breakpoint
CREATE TRIGGER redemptions_return_stock AFTER UPDATE OF status ON redemptions FOR EACH ROW
WHEN (NEW.status = 'cancelled' AND OLD.status <> 'cancelled')
EXECUTE FUNCTION redemptions_move_stock('1');
--> statement-breakpoint
CREATE FUNCTION redemptions_require_ledger_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM chip_ledger WHERE user_id = NEW.user_id AND reason = TG_ARGV[0] AND ref_id = NEW.id) THEN
    RAISE EXCEPTION 'A redemption is paid for, and a cancelled one is refunded'
    USING ERRCODE = 'foreign_key_violation', CONSTRAINT = TG_NAME;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER redemptions_are_paid AFTER INSERT ON redemptions
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION redemptions_require_ledger_row('redemption');
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER redemptions_are_refunded AFTER INSERT OR UPDATE OF status ON redemptions
INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.status = 'cancelled')
EXECUTE FUNCTION redemptions_require_ledger_row('refund');
--> statement-breakpoint
-- Volatile, so that it sees what was committed while its caller waited for the member's lock. A subquery would not.
CREATE FUNCTION redemption_was_abandoned(member_id uuid, redemption_id uuid) RETURNS boolean LANGUAGE plpgsql VOLATILE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM abandoned_redemptions WHERE user_id = member_id AND id = redemption_id);
END $$;
--> statement-breakpoint
-- The foreign key that ref_id cannot have, since its table depends on the reason. The audit asks the same question.
CREATE FUNCTION chip_ledger_has_source(entry chip_ledger) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  CASE entry.reason
  WHEN 'checkin' THEN
    RETURN EXISTS (SELECT FROM check_ins WHERE id = entry.ref_id AND user_id = entry.user_id AND status = 'accepted');
  WHEN 'milestone' THEN
    RETURN EXISTS (SELECT FROM milestone_completions WHERE user_id = entry.user_id AND milestone_id = entry.ref_id);
  WHEN 'redemption' THEN
    RETURN EXISTS (SELECT FROM redemptions WHERE id = entry.ref_id AND user_id = entry.user_id AND cost = -entry.delta);
  WHEN 'refund' THEN
    RETURN EXISTS (
      SELECT FROM redemptions WHERE id = entry.ref_id AND user_id = entry.user_id AND cost = entry.delta AND status = 'cancelled'
    );
  END CASE;
END $$;
--> statement-breakpoint
CREATE FUNCTION chip_ledger_require_source() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT chip_ledger_has_source(NEW) THEN
    RAISE EXCEPTION 'A ledger row needs its source' USING ERRCODE = 'foreign_key_violation', CONSTRAINT = TG_NAME;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER chip_ledger_source AFTER INSERT ON chip_ledger
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION chip_ledger_require_source();
