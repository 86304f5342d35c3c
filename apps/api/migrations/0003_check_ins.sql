-- An opportunity cannot change once its check-in has opened, so these copies stay true.
CREATE FUNCTION check_ins_copy_impact() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT partner_id, date_part('epoch', end_at - start_at) / 3600, service_hours
  INTO NEW.partner_id, NEW.hours, NEW.service_hours
  FROM opportunities WHERE id = NEW.opportunity_id;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER check_ins_copy_impact BEFORE INSERT ON check_ins
FOR EACH ROW EXECUTE FUNCTION check_ins_copy_impact();
