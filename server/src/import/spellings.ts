import type { MappableField } from './options';

/** Beside the mappable fields, those that an export or a list of zones has. */
export type Field = MappableField | 'id' | 'type' | 'retired' | 'kindLabel';

const list = (text: string): string[] => text.trim().split(/\s+/);

/** The usual headings of each field, most telling first. */
export const usualSpellings: Record<Field, string[]> = {
  code: list(`code asset_code valve_code well_code line_code pipe_code
    الرمز رمز الكود كود رمز_المحبس رمز_الصمام رمز_البئر رمز_الخط`),
  key: ['key'],
  name: list(`name asset_name valve_name well_name
    الاسم اسم اسم_المحبس اسم_الصمام اسم_البئر`),
  zone: list(`zone zone_id zone_code zone_name
    المنطقة منطقة رمز_المنطقة اسم_المنطقة`),
  status: list(`current_status present_status current_position present_position
    currently_open curr_open الحالة_الحالية الوضع_الحالي
    status valve_status well_status الحالة حالة حالة_المحبس حالة_الصمام حالة_البئر
    is_open is_closed closed`),
  normal: list(`normal normal_status normal_position normal_state normal_pos
    norm_status norm_stat norm_pos status_normal normally normally_open
    normally_closed norm_open default_status default_position
    الحالة_الطبيعية الوضع_الطبيعي الحالة_المعتادة الوضع_المعتاد
    الحالة_العادية الوضع_العادي الحالة_الاعتيادية الوضع_الاعتيادي`),
  lat: list(`lat latitude lat_dd latitude_dd latitude_deg خط_العرض دائرة_العرض
    y northing point_y y_coord`),
  lng: list(`lng lon long longitude lon_dd long_dd longitude_dd longitude_deg
    خط_الطول x easting point_x x_coord`),
  geometry: list('geometry wkt wkt_geom geom the_geom'),
  diameter:
    list(`diameter diameter_mm diam diam_mm dia dia_mm dn dn_mm pipe_size
    pipe_diameter pipe_diam valve_size valve_diameter valve_dia nominal_diameter
    size_mm القطر قطر القطر_مم قطر_المحبس قطر_الصمام
    diameter_in diameter_inches diam_in dia_in size_in القطر_بوصة size`),
  kind: list(`kind valve_kind valve_type vlv_type v_type type_of_valve
    نوع_المحبس نوع_الصمام`),
  kindLabel: ['kind_label'],
  turns: list(`turns turns_to_close trns_to_clse turns_to_open number_of_turns
    no_of_turns num_turns n_turns turn_count
    عدد_اللفات اللفات لفات عدد_الدورات الدورات`),
  closes: list(`closes closing closing_direction close_direction closing_dir
    close_dir direction_to_close turn_to_close clock_to_close clockwise_to_close
    اتجاه_الإغلاق اتجاه_الغلق اتجاه_القفل
    opens opening_direction open_direction open_dir direction_to_open اتجاه_الفتح`),
  note: list(`location_note location_notes loc_note location_description loc_desc
    وصف_الموقع ملاحظة_الموقع note notes ملاحظة ملاحظات الملاحظات`),
  inlet: list('inlet is_inlet مدخل المدخل'),
  id: ['id'],
  type: ['type'],
  retired: ['retired'],
};

/** In any other file these columns say where a row lies, not what it is called. */
export const ZONE_NAME_SPELLINGS = ['zone_name', 'اسم_المنطقة'];

/** Ids that may serve as the key of a file with no codes. */
export const ID_SPELLINGS = list(`asset_id facility_id valve_id valve_no well_id
  well_no pipe_id pipe_no line_id رقم_المحبس رقم_الصمام رقم_البئر
  global_id id object_id fid gid`);

/** These may say a valve's kind, or something else. */
export const VAGUE_KIND_SPELLINGS = list('type النوع نوع subtype');

/** Columns that may say what a gate valve is there for. */
export const PURPOSE_SPELLINGS = list(`function valve_function valve_func
  purpose use valve_use usage الوظيفة الغرض الاستخدام`);
