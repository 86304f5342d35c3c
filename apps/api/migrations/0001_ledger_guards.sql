-- The balance moves only with a ledger row, so the two cannot drift apart.
CREATE FUNCTION chip_ledger_apply() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET balance = balance + NEW.delta, ledger_length = ledger_length + 1
  WHERE id = NEW.user_id
  RETURNING balance, ledger_length INTO NEW.balance_after, NEW.position;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER chip_ledger_apply BEFORE INSERT ON chip_ledger
FOR EACH ROW EXECUTE FUNCTION chip_ledger_apply();
--> statement-breakpoint
CREATE FUNCTION chip_ledger_refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The chip ledger is append-only' USING ERRCODE = 'restrict_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER chip_ledger_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON chip_ledger
FOR EACH STATEMENT EXECUTE FUNCTION chip_ledger_refuse_change();
