pragma user_version = 0;
CREATE TABLE fixes (
    recording_id text not null,
    sample_index integer not null,
    t real not null,
    lat real not null,
    lon real not null,
    accuracy real,
    elevation_m real,
    primary key (recording_id, sample_index)
  ) without rowid;
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163840, 1780819200000.0, 53.9, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163841, 1780819205000.0, 53.900179864321181, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163842, 1780819210000.0, 53.900359728642364, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163843, 1780819215000.0, 53.900539592963547, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163844, 1780819220000.0, 53.900719457284737, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163845, 1780819225000.0, 53.90089932160592, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163857, 1780819285000.0, 53.9, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163858, 1780819290000.0, 53.900179864321181, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163859, 1780819295000.0, 53.900359728642364, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163860, 1780819300000.0, 53.900539592963547, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163861, 1780819305000.0, 53.900719457284737, -1.7, 5.0, 120.0);
insert into fixes values ('07bb7c13-ccb5-4cf8-86c5-1da4e4f7a318', 356163862, 1780819310000.0, 53.90089932160592, -1.7, 5.0, 120.0);
